name:
  it: Coperchio della pentola
  en: Pan lid
synonyms:
  it: [coperchio della padella]
  en: [pot lid]
keywords:
  it: [paraschizzi]
  en: [splatter guard]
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
      it: Di vetro
      en: Glass
    qualifiers: [glass, crystal]
    keywords:
      it: [coperchio di vetro]
      en: [glass lid]
    streamId: residual
    steps: [wrap-if-shattered]
    basis:
      principle: other-glass-ceramics
warnings: [not-packaging, not-glass]
