name:
  it: Bottiglia di spumante
  en: Sparkling wine bottle
synonyms:
  it: [bottiglia di prosecco, bottiglia di champagne]
  en: [prosecco bottle, champagne bottle]
frequency: 2
cases:
  - streamId: glass
    steps: [empty-uncap]
    basis:
      source: new-year-tips-2018
parts: [cork, wire-cork-cage]
