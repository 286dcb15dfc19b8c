name:
  it: Teiera
  en: Teapot
synonyms:
  it: [tisaniera]
  en: [tea pot]
keywords:
  it: [lattiera]
  en: [cream jug]
frequency: 1
cases:
  - when:
      it: Di vetro o ceramica
      en: Glass or ceramic
    qualifiers: [glass, crystal, ceramic]
    streamId: residual
    steps: [wrap-if-shattered]
    basis:
      principle: other-glass-ceramics
  - when:
      it: Di metallo
      en: Metal
    qualifiers: [metal]
    streamId: bulky
    steps: [empty]
    basis:
      principle: wood-metal-object
warnings: [not-glass]
