name:
  it: Filo per stendere
  en: Washing line
synonyms:
  it: [corda per il bucato]
  en: [clothesline]
frequency: 1
cases:
  - streamId: residual
    steps: [roll-and-tie]
    basis:
      principle: no-separate-collection
warnings: [not-packaging]
