name:
  it: Zampirone
  en: Mosquito coil
synonyms:
  it: [spirale antizanzare]
  en: [mosquito spiral]
frequency: 2
cases:
  - when:
      it: Bruciato
      en: Burnt out
    qualifiers: [empty]
    streamId: residual
    steps: [cool]
    basis:
      principle: no-separate-collection
  - when:
      it: Non usato
      en: Unused
    qualifiers: [full]
    streamId: hazardous
    steps: [keep-closed, away-from-children-pets]
    basis:
      principle: household-chemicals
