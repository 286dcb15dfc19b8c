name:
  it: Centrifuga per insalata
  en: Salad spinner
synonyms:
  it: [asciugainsalata]
  en: [lettuce dryer]
frequency: 1
cases:
  - streamId: residual
    steps: [remove-food]
    basis:
      principle: plastic-object
warnings: [not-packaging]
