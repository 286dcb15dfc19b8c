name:
  it: Liquido lavavetri
  en: Screenwash
synonyms:
  it: [liquido tergicristalli]
  en: [windshield washer fluid]
keywords:
  it: [deghiacciante]
  en: [de-icer, wiper fluid]
frequency: 1
cases:
  - when:
      it: Con prodotto dentro
      en: With product left
    qualifiers: [full]
    streamId: hazardous
    steps: [keep-closed]
    basis:
      principle: household-chemicals
  - when:
      it: Contenitore vuoto
      en: Empty container
    qualifiers: [empty]
    streamId: plastic-metal
    steps: [only-if-empty, hazard-symbol-doubt]
    basis:
      principle: plastic-packaging
