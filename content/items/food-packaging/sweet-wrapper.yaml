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
      it: Di plastica o alluminio
      en: Plastic or foil
    qualifiers: [plastic, metal]
    streamId: plastic-metal
    steps: [empty]
    basis:
      principle: plastic-packaging
  - when:
      it: Di carta cerata
      en: Waxed paper
    qualifiers: [coated]
    streamId: residual
    steps: [remove-food]
    basis:
      principle: unrecyclable-paper
