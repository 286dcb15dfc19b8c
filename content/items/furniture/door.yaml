name:
  it: Porta
  en: Door
synonyms:
  it: [porta interna, porta blindata]
  en: [interior door, front door]
keywords:
  it: [portone, portoncino, porta a soffietto, porta scorrevole, stipite]
  en: [sliding door, folding door, security door, door frame]
frequency: 1
cases:
  - streamId: bulky
    steps:
      - it: Sfilala dai cardini.
        en: Lift it off its hinges.
      - protect-glass-panels
    homePickup: true
    basis:
      source: riciclacasa-2021
