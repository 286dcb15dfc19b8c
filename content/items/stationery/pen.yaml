name:
  it: Penna
  en: Pen
synonyms:
  it: [biro, penna a sfera]
  en: [ballpoint pen, biro]
keywords:
  it: [Bic, stilografica, penna gel, penna cancellabile, refill, cartuccia della stilografica, tappo della penna]
  en: [Bic, fountain pen, gel pen, rollerball, pen refill, pen cap]
frequency: 2
cases:
  - streamId: residual
    steps: [object-not-packaging]
    basis:
      source: common-mistakes-2019
