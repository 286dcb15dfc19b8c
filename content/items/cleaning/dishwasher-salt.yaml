name:
  it: Sale per lavastoviglie
  en: Dishwasher salt
synonyms:
  it: [sale per addolcitore]
  en: [water softener salt]
frequency: 1
cases:
  - streamId: residual
    steps: [remove-packaging, close-in-bag]
    basis:
      principle: no-separate-collection
parts: [card-box]
