name:
  it: Spazzolino elettrico
  en: Electric toothbrush
synonyms:
  it: [spazzolino a batteria]
  en: [battery toothbrush]
keywords:
  it: [idropulsore, Oral-B, spazzolino sonico, doccia orale]
  en: [water flosser, Oral-B, Sonicare, Waterpik]
frequency: 1
cases:
  - streamId: electricals
    steps:
      - it: Sfila la testina.
        en: Pull off the brush head.
      - remove-batteries
      - small-device-take-back
    basis:
      source: weekend-february-2026
parts:
  - name:
      it: Testina
      en: Brush head
    streamId: residual
    basis:
      principle: plastic-object
  - batteries
warnings: [built-in-battery]
