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
  - when:
      it: Non entra in un sacco
      en: Too big for a bin bag
    qualifiers: [large]
    streamId: bulky
    steps: [empty-rinse]
    basis:
      principle: hard-plastic-object
  - when:
      it: Entra in un sacco
      en: Fits a bin bag
    qualifiers: [small]
    streamId: residual
    steps: [empty-rinse]
    basis:
      principle: plastic-object
