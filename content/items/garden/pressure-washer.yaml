name:
  it: Idropulitrice
  en: Pressure washer
synonyms:
  it: [pulitrice ad alta pressione]
  en: [power washer]
keywords:
  it: [Karcher]
  en: [Karcher, jet wash]
frequency: 1
cases:
  - streamId: electricals
    steps: [drain-water]
    basis:
      principle: electrical
