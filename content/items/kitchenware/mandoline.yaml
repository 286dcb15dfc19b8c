name:
  it: Mandolina da cucina
  en: Mandoline slicer
synonyms:
  it: [affettaverdure, tritatutto manuale]
  en: [vegetable slicer, manual chopper]
keywords:
  it: [tagliauova]
  en: [spiralizer, egg slicer]
frequency: 1
cases:
  - when:
      it: Di plastica
      en: Plastic
    qualifiers: [plastic]
    streamId: residual
    steps: [sheathe-kitchen-blade]
    basis:
      principle: plastic-object
  - when:
      it: Di metallo
      en: Metal
    qualifiers: [metal]
    streamId: bulky
    steps: [sheathe-kitchen-blade]
    basis:
      principle: wood-metal-object
warnings: [not-packaging]
