name:
  it: Surgelati
  en: Frozen food
synonyms:
  it: [cibo congelato, alimenti scongelati]
  en: [thawed food]
keywords:
  it: [piatti pronti]
  en: [ready meal, freezer-burnt food]
frequency: 2
cases:
  - streamId: organic
    steps:
      - remove-packaging
      - it: Lascia scongelare e sgocciolare.
        en: Let it thaw and drain.
    basis:
      principle: kitchen-scraps
