name:
  it: Paletta per la spazzatura
  en: Dustpan
synonyms:
  it: [paletta della scopa, alzaimmondizia]
  en: [dust pan]
frequency: 1
cases:
  - when:
      it: Di plastica
      en: Plastic
    qualifiers: [plastic]
    streamId: residual
    steps: [empty]
    basis:
      principle: plastic-object
  - when:
      it: Di metallo
      en: Metal
    qualifiers: [metal]
    streamId: bulky
    steps: [empty]
    basis:
      principle: wood-metal-object
warnings: [not-packaging]
