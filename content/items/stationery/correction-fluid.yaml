name:
  it: Bianchetto
  en: Correction fluid
synonyms:
  it: [correttore liquido]
  en: [Tipp-Ex, white-out]
keywords:
  it: [scolorina]
  en: [liquid paper]
frequency: 2
cases:
  - when:
      it: Con liquido rimasto
      en: With liquid left
    qualifiers: [full]
    streamId: hazardous
    steps: [keep-closed]
    basis:
      principle: paint-solvents
  - when:
      it: A nastro
      en: Tape type
    keywords:
      it: [correttore a nastro, bianchetto a nastro]
      en: [correction tape]
    streamId: residual
    steps: [object-not-packaging]
    basis:
      principle: no-separate-collection
  - when:
      it: Finito o del tutto secco
      en: Used up or fully dried
    qualifiers: [empty]
    streamId: residual
    steps:
      - it: Richiudi con il suo tappo.
        en: Put its cap back on.
    basis:
      principle: no-separate-collection
