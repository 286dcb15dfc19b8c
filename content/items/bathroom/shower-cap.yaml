name:
  it: Cuffia da doccia
  en: Shower cap
synonyms:
  it: [cuffia monouso]
  en: [bath cap]
frequency: 1
cases:
  - streamId: residual
    steps: [drain]
    basis:
      principle: plastic-object
warnings: [not-packaging]
