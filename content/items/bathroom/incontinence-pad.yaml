name:
  it: Pannolone
  en: Incontinence pad
synonyms:
  it: [pannolone per adulti, mutandina assorbente]
  en: [adult nappy, adult diaper]
keywords:
  it: [ausili per incontinenza, Tena]
  en: [incontinence products, Depends]
frequency: 3
cases:
  - streamId: residual
    steps: [close-in-bag]
    basis:
      principle: no-separate-collection
parts: [outer-plastic-pack]
