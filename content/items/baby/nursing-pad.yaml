name:
  it: Coppette assorbilatte
  en: Nursing pads
synonyms:
  it: [dischetti assorbilatte]
  en: [breast pads]
keywords:
  it: [paracapezzoli]
  en: [nipple shields]
frequency: 2
cases:
  - streamId: residual
    steps: [close-in-bag]
    basis:
      principle: no-separate-collection
parts: [card-box]
