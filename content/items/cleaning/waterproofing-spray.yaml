name:
  it: Spray impermeabilizzante
  en: Waterproofing spray
synonyms:
  it: [impermeabilizzante per scarpe]
  en: [shoe protector spray, fabric protector]
keywords:
  it: []
  en: [Scotchgard]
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
    steps: [check-no-gas-left]
    basis:
      principle: steel-packaging
warnings: [never-pierce, hazard-symbol-doubt]
