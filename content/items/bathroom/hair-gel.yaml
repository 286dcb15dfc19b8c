name:
  it: Gel per capelli
  en: Hair gel
synonyms:
  it: [gelatina per capelli]
  en: [styling gel]
keywords:
  it: [brillantina, cera per capelli, lozione per capelli]
  en: [hair wax, pomade, hair products]
frequency: 2
cases:
  - when:
      it: Contenitore vuoto
      en: Empty container
    qualifiers: [empty]
    streamId: plastic-metal
    steps: [empty]
    basis:
      principle: plastic-packaging
  - when:
      it: Con prodotto dentro
      en: With product left
    qualifiers: [full]
    streamId: residual
    steps: [keep-closed]
    basis:
      principle: no-separate-collection
