name:
  it: Tavoletta del water
  en: Toilet seat
synonyms:
  it: [copriwater, sedile del WC]
  en: [toilet lid]
keywords:
  it: [asse del water, ciambella del water]
  en: [loo seat]
frequency: 1
cases:
  - streamId: bulky
    steps:
      - it: Svita le cerniere e lavala.
        en: Unscrew the hinges and wash it.
    basis:
      principle: bulky-object
warnings: [not-packaging]
