name:
  it: Porta
  en: Door
synonyms:
  it: [porta interna, porta blindata]
  en: [interior door, front door]
keywords:
  it: [portone, portoncino, porta a soffietto, porta scorrevole, stipite, basculante]
  en: [sliding door, folding door, security door, door frame, garage door]
frequency: 1
cases:
  - streamId: bulky
    steps: [remove-nails-screws, protect-glass-panels]
    homePickup: true
    basis:
      source: riciclacasa-2021
