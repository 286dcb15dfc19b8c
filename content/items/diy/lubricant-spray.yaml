name:
  it: Lubrificante spray
  en: Lubricant spray
synonyms:
  it: [sbloccante]
  en: [penetrating oil]
keywords:
  it: [Svitol, WD-40, pulitore per contatti, WD40]
  en: [WD-40, contact cleaner, silicone spray, WD40]
frequency: 1
cases:
  - when:
      it: Bomboletta non vuota
      en: Aerosol, not empty
    qualifiers: [full]
    streamId: hazardous
    steps: [refit-cap]
    basis:
      principle: pressurised-gas
  - when:
      it: Bomboletta del tutto vuota
      en: Completely empty aerosol
    qualifiers: [empty]
    streamId: plastic-metal
    steps: [check-no-gas-left, hazard-symbol-doubt]
    basis:
      principle: steel-packaging
warnings: [never-pierce]
