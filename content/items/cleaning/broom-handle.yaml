name:
  it: Manico di scopa
  en: Broom handle
synonyms:
  it: [bastone della scopa, manico del mocio]
  en: [broomstick, mop handle]
keywords:
  it: [asta telescopica]
  en: [extension pole]
frequency: 1
cases:
  - when:
      it: Di legno o metallo
      en: Wood or metal
    qualifiers: [wood, metal]
    streamId: bulky
    steps:
      - it: Svita la testa.
        en: Unscrew the head.
    basis:
      principle: wood-metal-object
  - when:
      it: Di plastica
      en: Plastic
    qualifiers: [plastic]
    streamId: bulky
    steps:
      - it: Svita la testa.
        en: Unscrew the head.
    basis:
      principle: hard-plastic-object
warnings: [not-packaging]
