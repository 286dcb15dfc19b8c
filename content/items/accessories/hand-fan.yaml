name:
  it: Ventaglio
  en: Folding fan
synonyms:
  it: [ventaglio pieghevole]
  en: [hand fan]
frequency: 1
cases:
  - streamId: residual
    steps: [check-no-battery]
    basis:
      principle: no-separate-collection
