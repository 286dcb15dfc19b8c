name:
  it: Soffione della doccia
  en: Shower head
synonyms:
  it: [doccino, flessibile della doccia]
  en: [shower hose]
keywords:
  it: [doccetta, rompigetto]
  en: [hand shower, tap aerator]
frequency: 1
cases:
  - when:
      it: Di plastica
      en: Plastic
    qualifiers: [plastic]
    streamId: residual
    steps: [drain-water]
    basis:
      principle: plastic-object
  - when:
      it: Di metallo
      en: Metal
    qualifiers: [metal]
    streamId: bulky
    steps: [drain-water]
    basis:
      principle: wood-metal-object
  - when:
      it: Con luci LED
      en: With LED lights
    qualifiers: [electric]
    streamId: electricals
    steps: [drain-water]
    basis:
      principle: electrical
warnings: [not-packaging]
