name:
  it: Gel per capelli
  en: Hair gel
synonyms:
  it: [gelatina per capelli]
  en: [styling gel]
keywords:
  it: [brillantina, cera per capelli, lozione per capelli]
  en: [hair wax, pomade, hair products]
frequency: 2
cases:
  - streamId: plastic-metal
    steps: [empty]
    basis:
      principle: plastic-packaging
warnings: [leftover-is-residual]
