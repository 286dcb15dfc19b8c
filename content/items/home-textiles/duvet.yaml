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
  - when:
      it: Tessuto pulito
      en: Clean fabric
    qualifiers: [clean]
    streamId: clothes
    steps: [clean-dry-bag, too-big-for-clothes-bin]
    basis:
      principle: textiles
  - when:
      it: Sporco, entra in un sacco
      en: Soiled, fits a bin bag
    qualifiers: [dirty]
    streamId: residual
    steps: [roll-and-tie]
    basis:
      principle: no-separate-collection
  - when:
      it: Sporco e voluminoso
      en: Soiled and bulky
    streamId: bulky
    steps: [roll-and-tie]
    basis:
      principle: bulky-object
