name:
  it: Copricerchio
  en: Hubcap
synonyms:
  it: [coppa della ruota, borchia]
  en: [wheel trim]
keywords:
  it: []
  en: [wheel cover]
frequency: 1
cases:
  - streamId: bulky
    steps: [donate]
    basis:
      principle: hard-plastic-object
warnings: [not-packaging]
