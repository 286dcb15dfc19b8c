name:
  it: Tavolo
  en: Table
synonyms:
  it: [tavolo da pranzo, tavolo da cucina]
  en: [dining table, kitchen table]
keywords:
  it: [tavolo pieghevole, piano del tavolo, tavolo di vetro]
  en: [folding table, table top, glass table]
frequency: 1
cases:
  - streamId: bulky
    steps:
      - it: Svita le gambe, se puoi.
        en: Unscrew the legs if you can.
      - protect-glass-panels
    homePickup: true
    basis:
      source: riciclacasa-2021
