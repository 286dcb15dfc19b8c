name:
  it: Lubrificante spray
  en: Lubricant spray
synonyms:
  it: [sbloccante]
  en: [penetrating oil]
keywords:
  it: [Svitol, WD-40, pulitore per contatti]
  en: [WD-40, contact cleaner, silicone spray]
frequency: 1
cases:
  - when:
      it: Con prodotto rimasto
      en: With product left
    qualifiers: [full]
    streamId: hazardous
    steps: [refit-cap]
    basis:
      principle: pressurised-gas
  - when:
      it: Contenitore vuoto
      en: Empty container
    qualifiers: [empty]
    streamId: plastic-metal
    steps: [only-empty-dry, hazard-symbol-doubt]
    basis:
      principle: steel-packaging
warnings: [never-pierce]
