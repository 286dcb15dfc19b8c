name:
  it: Armadio
  en: Wardrobe
synonyms:
  it: [guardaroba]
  en: [closet, armoire]
keywords:
  it: [anta dell'armadio, cabina armadio, armadio di tela]
  en: [wardrobe door]
frequency: 1
cases:
  - streamId: bulky
    steps: [dismantle-furniture, protect-glass-panels]
    homePickup: true
    basis:
      source: riciclacasa-2021
