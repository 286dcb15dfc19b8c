name:
  it: Manichino
  en: Mannequin
synonyms:
  it: [busto sartoriale]
  en: [tailor's dummy, dress form]
frequency: 1
cases:
  - streamId: bulky
    steps: [dismantle-furniture]
    basis:
      principle: bulky-object
