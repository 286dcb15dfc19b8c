name:
  it: Stick di tabacco riscaldato
  en: Heated tobacco stick
synonyms:
  it: [stick per IQOS]
  en: [IQOS stick]
keywords:
  it: [Heets, Terea]
  en: [Heets, Terea]
frequency: 3
cases:
  - streamId: residual
    steps: [cool]
    basis:
      principle: no-separate-collection
warnings:
  - it: "Alcuni hanno dentro una lamina tagliente: non aprirli."
    en: "Some hold a sharp metal strip: do not open them."
