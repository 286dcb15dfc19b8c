name:
  it: Piumone
  en: Duvet
synonyms:
  it: [trapunta, piumino da letto]
  en: [comforter, quilt]
keywords:
  it: [imbottita, piumino d'oca]
  en: [eiderdown]
frequency: 1
cases:
  - streamId: clothes
    steps: [clean-dry-bag, too-big-for-clothes-bin]
    basis:
      principle: textiles
warnings:
  - it: Se è molto sporco o ammuffito va nell'indifferenziato, o tra gli ingombranti se non entra in un sacco.
    en: If badly soiled or mouldy it is residual waste, or bulky waste if it does not fit in a bin bag.
