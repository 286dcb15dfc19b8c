name:
  it: Sughero FOR (51)
  en: FOR cork (51)
synonyms:
  it: [sughero da imballaggio]
  en: [cork packaging]
frequency: 1
cases:
  - streamId: residual
    steps: [remove-other-materials]
    basis:
      principle: no-separate-collection
warnings: [cork-disputed]
