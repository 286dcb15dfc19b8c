name:
  it: Astuccio portapenne
  en: Pencil case
synonyms:
  it: [astuccio, portamatite]
  en: [pencil pouch]
keywords:
  it: [portapenne]
  en: [pen holder, desk tidy]
frequency: 1
cases:
  - streamId: residual
    steps: [empty, donate]
    basis:
      principle: no-separate-collection
