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
    steps:
      - it: Togli il grosso dello sporco.
        en: Knock off the worst of the dirt.
    basis:
      principle: hard-plastic-object
warnings: [not-packaging]
