name:
  it: Annaffiatoio
  en: Watering can
synonyms:
  it: [innaffiatoio]
  en: [watering pot]
frequency: 1
cases:
  - when:
      it: Di plastica
      en: Plastic
    qualifiers: [plastic]
    streamId: residual
    steps: [drain-water]
    basis:
      principle: plastic-object
  - when:
      it: Di metallo
      en: Metal
    qualifiers: [metal]
    streamId: bulky
    steps: [drain-water]
    basis:
      principle: wood-metal-object
warnings: [not-packaging]
