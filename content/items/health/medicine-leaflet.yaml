name:
  it: Foglietto illustrativo
  en: Medicine leaflet
synonyms:
  it: [bugiardino]
  en: [patient information leaflet, package insert]
frequency: 2
cases:
  - streamId: paper
    steps:
      - it: Conservalo finché usi il farmaco.
        en: Keep it for as long as you use the medicine.
    basis:
      principle: clean-paper
warnings: [not-a-medicine]
