name:
  it: Pomata
  en: Ointment
synonyms:
  it: [crema medicinale, unguento]
  en: [medicated cream, medicated gel]
keywords:
  it: [tubetto di pomata, Voltaren, Gentalyn, Lasonil]
  en: [ointment tube, antibiotic cream, salve]
frequency: 2
cases:
  - when:
      it: Con farmaco dentro
      en: With medicine left
    qualifiers: [full]
    streamId: medicines
    steps: [unbox-keep-closed]
    basis:
      source: medicines-2025
  - when:
      it: Tubetto di alluminio vuoto
      en: Empty aluminium tube
    qualifiers: [empty, metal]
    streamId: plastic-metal
    steps: [empty]
    basis:
      principle: aluminium-packaging
  - when:
      it: Contenitore di plastica vuoto
      en: Empty plastic container
    qualifiers: [empty, plastic]
    streamId: plastic-metal
    steps: [empty]
    basis:
      principle: plastic-packaging
parts: [box-and-leaflet]
