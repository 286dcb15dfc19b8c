name:
  it: Sedia da ufficio
  en: Office chair
synonyms:
  it: [sedia girevole, poltrona da ufficio]
  en: [swivel chair, desk chair]
keywords:
  it: [sedia da gaming, sedia ergonomica]
  en: [gaming chair]
frequency: 1
cases:
  - streamId: bulky
    steps:
      - it: Lascia il pistone montato.
        en: Leave the gas lift in place.
    homePickup: true
    basis:
      source: riciclacasa-2021
warnings:
  - it: "Il pistone è in pressione: non forarlo."
    en: "The gas lift is pressurised: do not pierce it."
