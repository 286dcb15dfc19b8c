name:
  it: Mangiapannolini
  en: Nappy bin
synonyms:
  it: [bidone per pannolini]
  en: [diaper pail]
keywords:
  it: [Sangenic]
  en: [Diaper Genie]
frequency: 1
cases:
  - streamId: bulky
    steps: [empty-rinse]
    basis:
      principle: hard-plastic-object
warnings:
  - it: Se entra in un sacco, può andare nell'indifferenziato.
    en: If it fits in a bin bag, it can go in residual waste.
