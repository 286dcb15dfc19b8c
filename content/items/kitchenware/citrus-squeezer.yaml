name:
  it: Spremiagrumi manuale
  en: Citrus squeezer
synonyms:
  it: [spremilimoni]
  en: [lemon squeezer, citrus reamer]
frequency: 1
cases:
  - when:
      it: Di plastica, vetro o ceramica
      en: Plastic, glass or ceramic
    qualifiers: [plastic, glass, crystal, ceramic]
    streamId: residual
    steps: [remove-food, wrap-if-shattered]
    basis:
      principle: no-separate-collection
  - when:
      it: Di metallo
      en: Metal
    qualifiers: [metal]
    streamId: bulky
    steps: [remove-food]
    basis:
      principle: wood-metal-object
warnings: [not-packaging]
