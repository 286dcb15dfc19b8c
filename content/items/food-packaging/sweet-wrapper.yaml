name:
  it: Carta delle caramelle
  en: Sweet wrapper
synonyms:
  it: [incarto delle caramelle]
  en: [candy wrapper]
keywords:
  it: [sacchetto delle caramelle, incarto delle gomme]
  en: [gum wrapper, candy bag]
frequency: 3
cases:
  - when:
      it: Di plastica
      en: Plastic
    qualifiers: [plastic]
    streamId: plastic-metal
    steps: [empty]
    basis:
      principle: plastic-packaging
  - when:
      it: Di alluminio
      en: Aluminium
    qualifiers: [metal]
    streamId: plastic-metal
    steps:
      - it: Appallottola insieme i pezzi piccoli.
        en: Scrunch small pieces into one ball.
    basis:
      principle: aluminium-packaging
  - when:
      it: Di carta cerata
      en: Waxed paper
    qualifiers: [coated]
    streamId: residual
    steps: [remove-food]
    basis:
      principle: unrecyclable-paper
