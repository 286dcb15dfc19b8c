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
  - streamId: bulky
    steps:
      - it: Svita la testa.
        en: Unscrew the head.
    basis:
      principle: bulky-object
warnings: [not-packaging]
