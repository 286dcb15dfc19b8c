name:
  it: Tagliere
  en: Chopping board
synonyms:
  it: [asse da cucina]
  en: [cutting board]
frequency: 1
cases:
  - when:
      it: Di legno
      en: Wood
    qualifiers: [wood]
    keywords:
      it: [spianatoia]
      en: [butcher block, breadboard]
    streamId: bulky
    steps: [remove-food]
    basis:
      principle: wood-metal-object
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
warnings: [not-packaging]
