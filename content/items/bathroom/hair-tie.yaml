name:
  it: Elastico per capelli
  en: Hair tie
synonyms:
  it: [fermacoda]
  en: [hair elastic, scrunchie]
keywords:
  it: [retina per capelli]
  en: [hair bobble, hairnet]
frequency: 2
cases:
  - streamId: residual
    steps: [never-flush]
    basis:
      principle: no-separate-collection
