name:
  it: Schiuma di Carnevale
  en: Party spray
synonyms:
  it: [neve spray, stelle filanti spray]
  en: [silly string, snow spray]
frequency: 1
cases:
  - when:
      it: Contenitore vuoto
      en: Empty container
    qualifiers: [empty]
    streamId: plastic-metal
    steps: [only-empty-dry, hazard-symbol-doubt]
    basis:
      principle: steel-packaging
  - when:
      it: Con prodotto rimasto
      en: With product left
    qualifiers: [full]
    streamId: hazardous
    steps: [refit-cap]
    basis:
      principle: pressurised-gas
warnings: [never-pierce]
