name:
  it: Contenitore per alimenti riutilizzabile
  en: Food storage container
synonyms:
  it: [contenitore ermetico, Tupperware]
  en: [Tupperware, reusable plastic container]
keywords:
  it: [contenitore da frigo, Frigoverre]
  en: [Rubbermaid, airtight container]
frequency: 2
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
    steps: [remove-food]
    basis:
      principle: wood-metal-object
warnings: [not-packaging, not-glass]
