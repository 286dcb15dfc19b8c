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
      it: Tubetto vuoto
      en: Empty tube
    qualifiers: [empty]
    streamId: plastic-metal
    steps: [only-if-empty]
    basis:
      principle: aluminium-packaging
parts: [box-and-leaflet]
