name:
  it: Mattarello
  en: Rolling pin
synonyms:
  it: [matterello]
  en: [dough roller]
keywords:
  it: [stennarello]
  en: []
frequency: 1
cases:
  - when:
      it: Di legno
      en: Wood
    qualifiers: [wood]
    streamId: bulky
    steps: [remove-food]
    basis:
      principle: wood-metal-object
  - when:
      it: Di plastica o silicone
      en: Plastic or silicone
    qualifiers: [plastic, rubber]
    streamId: residual
    steps: [remove-food]
    basis:
      principle: plastic-object
