name:
  it: Saponetta
  en: Bar of soap
synonyms:
  it: [sapone, sapone solido]
  en: [soap]
keywords:
  it: [sapone di Marsiglia, shampoo solido, scaglie di sapone]
  en: [shampoo bar, soap flakes, laundry soap]
frequency: 2
cases:
  - streamId: residual
    steps:
      - remove-packaging
      - it: Puoi attaccare gli avanzi alla saponetta nuova.
        en: You can press the slivers onto a new bar.
    basis:
      principle: no-separate-collection
