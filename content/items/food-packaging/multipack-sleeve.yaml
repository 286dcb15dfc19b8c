name:
  it: Fascetta di cartoncino
  en: Card sleeve
synonyms:
  it: [cartoncino del multipack, cartone delle birre]
  en: [multipack sleeve, beer case]
keywords:
  it: [cluster di cartone]
  en: [six-pack carrier, soda box]
frequency: 3
cases:
  - streamId: paper
    steps: [flatten]
    basis:
      source: paginebianche-guide
