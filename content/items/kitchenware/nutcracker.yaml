name:
  it: Schiaccianoci
  en: Nutcracker
synonyms:
  it: [rompinoci]
  en: [nut opener]
frequency: 1
cases:
  - streamId: residual
    steps: [donate]
    basis:
      principle: no-separate-collection
warnings: [not-packaging]
