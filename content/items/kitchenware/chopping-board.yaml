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
      it: Di plastica, vetro o ceramica
      en: Plastic, glass or ceramic
    qualifiers: [plastic, glass, crystal, ceramic]
    streamId: residual
    steps: [remove-food, wrap-if-shattered]
    basis:
      principle: no-separate-collection
warnings: [not-packaging]
