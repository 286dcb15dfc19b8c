name:
  it: Nastro isolante
  en: Insulating tape
synonyms:
  it: [nastro da elettricista]
  en: [electrical tape]
keywords:
  it: [nastro di teflon, canapa idraulica, guaina termorestringente]
  en: [PTFE tape, plumber tape, heat shrink]
frequency: 1
cases:
  - streamId: residual
    steps:
      - it: Appallottola i pezzi usati.
        en: Ball up the used pieces.
    basis:
      principle: plastic-object
warnings: [not-packaging]
