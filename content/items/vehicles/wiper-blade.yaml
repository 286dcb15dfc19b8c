name:
  it: Tergicristallo
  en: Wiper blade
synonyms:
  it: [spazzole tergicristallo]
  en: [windscreen wiper, windshield wiper]
frequency: 1
cases:
  - streamId: residual
    steps:
      - it: Piegalo, perché non buchi il sacco.
        en: Bend it so that it cannot pierce the bag.
    basis:
      principle: no-separate-collection
warnings: [not-packaging]
