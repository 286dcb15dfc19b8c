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
warnings: [not-packaging, not-glass]
