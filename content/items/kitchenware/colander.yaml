name:
  it: Scolapasta
  en: Colander
synonyms:
  it: [colapasta]
  en: [pasta strainer]
keywords:
  it: [scolamaccheroni]
  en: []
frequency: 1
cases:
  - when:
      it: Di plastica
      en: Plastic
    qualifiers: [plastic]
    streamId: residual
    steps: [remove-food]
    basis:
      principle: plastic-object
  - when:
      it: Di metallo
      en: Metal
    qualifiers: [metal]
    streamId: bulky
    steps: [remove-food]
    basis:
      principle: wood-metal-object
warnings: [not-packaging]
