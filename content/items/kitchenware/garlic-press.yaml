name:
  it: Spremiaglio
  en: Garlic press
synonyms:
  it: [schiaccia aglio]
  en: [garlic crusher]
frequency: 1
cases:
  - streamId: residual
    steps: [remove-food]
    basis:
      principle: no-separate-collection
warnings: [not-packaging]
