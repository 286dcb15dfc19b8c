name:
  it: Yogurt scaduto
  en: Expired yoghurt
synonyms:
  it: [yogurt]
  en: [yoghurt]
keywords:
  it: [panna, crema pasticcera, kefir, besciamella]
  en: [yogurt, sour cream, custard]
frequency: 2
cases:
  - streamId: organic
    steps:
      - scrape-from-container
      - it: Il vasetto di plastica vuoto va con plastica e metalli.
        en: The empty plastic pot goes with plastic and metal.
    basis:
      principle: kitchen-scraps
