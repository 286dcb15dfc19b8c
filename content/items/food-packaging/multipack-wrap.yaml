name:
  it: Plastica della confezione d'acqua
  en: Multipack wrap
synonyms:
  it: [fardello dell'acqua, involucro delle bottiglie]
  en: [bottle pack wrap, six-pack rings]
keywords:
  it: [anelli di plastica delle lattine, maniglia del fardello]
  en: [plastic overwrap, case wrap]
frequency: 3
cases:
  - streamId: plastic-metal
    steps:
      - it: Stacca la maniglia di cartoncino, se presente.
        en: Pull off any card handle.
    basis:
      principle: plastic-packaging
