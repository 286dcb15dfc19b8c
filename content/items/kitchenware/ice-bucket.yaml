name:
  it: Secchiello del ghiaccio
  en: Ice bucket
synonyms:
  it: [glacette]
  en: [champagne bucket]
frequency: 1
cases:
  - when:
      it: Di metallo
      en: Metal
    qualifiers: [metal]
    streamId: bulky
    steps: [empty]
    basis:
      principle: wood-metal-object
  - when:
      it: Di plastica, vetro o ceramica
      en: Plastic, glass or ceramic
    qualifiers: [plastic, glass, crystal, ceramic]
    streamId: residual
    steps: [empty, wrap-if-shattered]
    basis:
      principle: no-separate-collection
warnings: [not-packaging]
