name:
  it: Spruzzino
  en: Spray bottle
synonyms:
  it: [flacone con spruzzatore, spruzzatore]
  en: [trigger spray, trigger bottle]
keywords:
  it: [nebulizzatore, Vetril, detergente per vetri]
  en: [spray nozzle, glass cleaner, window cleaner, Windex]
frequency: 2
cases:
  - when:
      it: Contenitore vuoto
      en: Empty container
    qualifiers: [empty]
    streamId: plastic-metal
    steps: [empty-rinse]
    basis:
      principle: plastic-packaging
  - when:
      it: Con prodotto dentro
      en: With product left
    qualifiers: [full]
    streamId: hazardous
    steps: [keep-closed, never-mix]
    basis:
      principle: household-chemicals
