name:
  it: Schiacciapatate
  en: Potato masher
synonyms:
  it: [pressa per patate]
  en: [potato ricer]
frequency: 1
cases:
  - when:
      it: Di metallo
      en: Metal
    qualifiers: [metal]
    streamId: bulky
    steps: [remove-food]
    basis:
      principle: wood-metal-object
  - when:
      it: Di plastica
      en: Plastic
    qualifiers: [plastic]
    streamId: residual
    steps: [remove-food]
    basis:
      principle: plastic-object
warnings: [not-packaging]
