name:
  it: Tavolino
  en: Coffee table
synonyms:
  it: [tavolino da salotto, consolle da ingresso]
  en: [side table, console table]
keywords:
  it: [tavolinetto]
  en: [end table]
frequency: 1
cases:
  - streamId: bulky
    steps: [protect-glass-panels, donate]
    homePickup: true
    basis:
      source: riciclacasa-2021
