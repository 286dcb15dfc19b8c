name:
  it: Zuccheriera e piccoli servizi da tavola
  en: Sugar bowl and small table dishes
synonyms:
  it: [zuccheriera, burriera, formaggiera]
  en: [sugar bowl, butter dish, egg cup]
keywords:
  it: [salsiera, portauovo da tavola]
  en: [gravy boat]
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
      it: Di plastica o metallo
      en: Plastic or metal
    qualifiers: [plastic, metal]
    streamId: residual
    steps: [remove-food]
    basis:
      principle: no-separate-collection
warnings: [not-glass]
