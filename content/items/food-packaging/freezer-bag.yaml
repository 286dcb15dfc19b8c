name:
  it: Sacchetto per alimenti
  en: Freezer bag
synonyms:
  it: [sacchetto gelo, sacchetto con zip]
  en: [sandwich bag, zip-lock bag]
keywords:
  it: [sacchetto da freezer, busta per congelare, sacchetto per cottura]
  en: [Ziploc, food storage bag, resealable bag, roasting bag]
frequency: 3
cases:
  - streamId: plastic-metal
    steps: [remove-food]
    basis:
      source: ama-packaging
