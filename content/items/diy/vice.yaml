name:
  it: Morsa
  en: Vice
synonyms:
  it: [morsetto, strettoio]
  en: [vise, clamp]
keywords:
  it: [morsa da banco]
  en: [bench vice]
frequency: 1
cases:
  - streamId: bulky
    steps:
      - it: Stringi le ganasce prima del trasporto.
        en: Close the jaws before you carry it.
    basis:
      principle: wood-metal-object
