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
      it: Di plastica o silicone
      en: Plastic or silicone
    qualifiers: [plastic, rubber]
    keywords:
      it: [stampo in silicone]
      en: [silicone bakeware]
    streamId: residual
    steps: [remove-food]
    basis:
      principle: plastic-object
  - when:
      it: Di vetro o ceramica
      en: Glass or ceramic
    qualifiers: [glass, crystal, ceramic]
    streamId: residual
    steps: [wrap-if-shattered]
    basis:
      principle: other-glass-ceramics
warnings: [not-packaging]
