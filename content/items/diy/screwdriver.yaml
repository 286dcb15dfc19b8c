name:
  it: Cacciavite
  en: Screwdriver
synonyms:
  it: [giravite]
  en: [Phillips screwdriver]
frequency: 1
cases:
  - streamId: bulky
    steps: [donate]
    basis:
      principle: wood-metal-object
warnings:
  - not-packaging
  - it: Se è tascabile, può andare nell'indifferenziato.
    en: If it is pocket-size, it can go in residual waste.
