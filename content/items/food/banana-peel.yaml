name:
  it: Buccia di banana
  en: Banana peel
synonyms:
  it: [banana]
  en: [banana skin, banana]
keywords:
  it: []
  en: [plantain]
frequency: 3
cases:
  - streamId: organic
    steps: [remove-stickers-ties]
    basis:
      source: ama-organic
