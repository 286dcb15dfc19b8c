name:
  it: Talco
  en: Talcum powder
synonyms:
  it: [borotalco]
  en: [talc, baby powder]
keywords:
  it: [polvere per piedi]
  en: [foot powder]
frequency: 1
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
