name:
  it: Gelato
  en: Ice cream
synonyms:
  it: [sorbetto]
  en: [sorbet]
keywords:
  it: [cono gelato, semifreddo]
  en: [ice cream cone, gelato]
frequency: 2
cases:
  - streamId: organic
    steps: [scrape-from-container]
    basis:
      source: ama-organic
