name:
  it: Limetta per unghie
  en: Nail file
synonyms:
  it: [limetta, lima per unghie]
  en: [emery board]
keywords:
  it: [buffer per unghie, separadita]
  en: [nail buffer, toe separators]
frequency: 2
cases:
  - streamId: residual
    steps: [no-need-to-dismantle]
    basis:
      principle: no-separate-collection
warnings:
  - it: Anche se è di cartone, vetro o metallo, non si differenzia.
    en: It is not recycled, even if made of card, glass or metal.
