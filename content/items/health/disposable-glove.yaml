name:
  it: Guanti monouso
  en: Disposable gloves
synonyms:
  it: [guanti usa e getta, guanti in lattice, guanti in nitrile]
  en: [latex gloves, nitrile gloves]
keywords:
  it: [guanti in vinile, guanti di plastica, guanti chirurgici]
  en: [vinyl gloves, plastic gloves, surgical gloves]
frequency: 3
cases:
  - streamId: residual
    steps:
      - it: Sfilali rovesciandoli.
        en: Peel them off inside out.
    basis:
      source: iss-2020
warnings: [not-packaging]
