name:
  it: Caraffa
  en: Jug
synonyms:
  it: [brocca]
  en: [pitcher, carafe]
keywords:
  it: [fojetta, quartino]
  en: []
frequency: 1
cases:
  - when:
      it: Di vetro, ceramica o plastica
      en: Glass, ceramic or plastic
    qualifiers: [glass, crystal, ceramic, plastic]
    streamId: residual
    steps: [wrap-if-shattered]
    basis:
      principle: no-separate-collection
  - when:
      it: Di metallo
      en: Metal
    qualifiers: [metal]
    streamId: bulky
    steps: [empty]
    basis:
      principle: wood-metal-object
warnings: [not-glass]
