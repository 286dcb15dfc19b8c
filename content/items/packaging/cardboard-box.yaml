name:
  it: Scatolone
  en: Cardboard box
synonyms:
  it: [scatola di cartone, cartone da imballaggio]
  en: [shipping box, moving box]
keywords:
  it: [pacco, pacco Amazon, scatola del trasloco, scatola degli elettrodomestici]
  en: [parcel, Amazon box, delivery box, appliance box]
frequency: 3
cases:
  - streamId: paper
    steps:
      - empty-flatten-box
      - remove-tape
      - it: Se non entra nel contenitore, fallo a pezzi.
        en: If it does not fit the bin, tear it up.
    basis:
      source: paper-campaign-2024
