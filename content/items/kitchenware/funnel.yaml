name:
  it: Imbuto
  en: Funnel
synonyms:
  it: [imbuto da cucina]
  en: [kitchen funnel]
frequency: 1
cases:
  - when:
      it: Di plastica o silicone
      en: Plastic or silicone
    qualifiers: [plastic, rubber]
    streamId: residual
    steps: [drain]
    basis:
      principle: plastic-object
  - when:
      it: Di metallo
      en: Metal
    qualifiers: [metal]
    streamId: bulky
    steps: [drain]
    basis:
      principle: wood-metal-object
warnings: [not-packaging]
