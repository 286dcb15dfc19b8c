name:
  it: Stampo per dolci
  en: Cake tin
synonyms:
  it: [tortiera, stampo per ciambellone]
  en: [cake pan, baking mould]
keywords:
  it: [stampo per muffin, stampo da plumcake]
  en: [muffin tin, loaf pan, springform]
frequency: 1
cases:
  - when:
      it: Di metallo
      en: Metal
    qualifiers: [metal]
    streamId: bulky
    steps: [wipe-off-grease]
    basis:
      principle: wood-metal-object
  - when:
      it: Di silicone, vetro o ceramica
      en: Silicone, glass or ceramic
    qualifiers: [plastic, rubber, glass, crystal, ceramic]
    keywords:
      it: [stampo in silicone]
      en: [silicone bakeware]
    streamId: residual
    steps: [remove-food, wrap-if-shattered]
    basis:
      principle: no-separate-collection
warnings: [not-packaging]
