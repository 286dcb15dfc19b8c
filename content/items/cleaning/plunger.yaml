name:
  it: Sturalavandini
  en: Plunger
synonyms:
  it: [ventosa sturalavandini]
  en: [sink plunger, toilet plunger]
frequency: 1
cases:
  - streamId: residual
    steps: [drain, close-in-bag]
    basis:
      principle: no-separate-collection
warnings: [not-packaging]
