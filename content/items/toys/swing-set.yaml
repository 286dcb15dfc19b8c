name:
  it: Altalena
  en: Swing set
synonyms:
  it: [scivolo]
  en: [swing, playground slide]
keywords:
  it: [giochi da giardino]
  en: [climbing frame, seesaw, play structure]
frequency: 1
cases:
  - streamId: bulky
    steps: [take-apart]
    homePickup: true
    basis:
      principle: bulky-object
