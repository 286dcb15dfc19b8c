name:
  it: Schiuma di Carnevale
  en: Party spray
synonyms:
  it: [neve spray, stelle filanti spray]
  en: [silly string, snow spray]
frequency: 1
cases:
  - when:
      it: Bomboletta del tutto vuota
      en: Completely empty aerosol
    qualifiers: [empty]
    streamId: plastic-metal
    steps: [check-no-gas-left, hazard-symbol-doubt]
    basis:
      principle: steel-packaging
  - when:
      it: Bomboletta non vuota
      en: Aerosol, not empty
    qualifiers: [full]
    streamId: hazardous
    steps: [refit-cap]
    basis:
      principle: pressurised-gas
warnings: [never-pierce]
