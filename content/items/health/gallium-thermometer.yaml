name:
  it: Termometro al gallio
  en: Gallium thermometer
synonyms:
  it: [termometro senza mercurio, termometro ecologico]
  en: [mercury-free thermometer]
keywords:
  it: [galinstan, termometro ad alcol]
  en: [galinstan, alcohol thermometer]
frequency: 1
cases:
  - streamId: residual
    steps:
      - it: Controlla la scritta "senza mercurio".
        en: Check that it is marked mercury-free.
      - use-rigid-container
    basis:
      principle: other-glass-ceramics
warnings:
  - it: Nel dubbio trattalo come un termometro a mercurio.
    en: If in doubt, treat it as a mercury thermometer.
  - not-glass
