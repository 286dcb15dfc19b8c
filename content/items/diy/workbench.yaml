name:
  it: Banco da lavoro
  en: Workbench
synonyms:
  it: [cavalletto da lavoro]
  en: [sawhorse]
keywords:
  it: [banco da falegname]
  en: [trestle]
frequency: 1
cases:
  - streamId: bulky
    steps: [take-apart]
    homePickup: true
    basis:
      principle: bulky-object
