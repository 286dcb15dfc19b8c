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
      it: A nastro, finito o secco
      en: Tape type, used up or dried
    qualifiers: [empty]
    keywords:
      it: [correttore a nastro, bianchetto a nastro]
      en: [correction tape]
    streamId: residual
    steps: [object-not-packaging]
    basis:
      principle: no-separate-collection
