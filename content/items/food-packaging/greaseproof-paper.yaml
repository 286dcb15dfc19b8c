name:
  it: Carta oleata
  en: Greaseproof paper
synonyms:
  it: [carta cerata, carta paraffinata]
  en: [wax paper, waxed paper]
keywords:
  it: [carta antigrasso, incarto dell'hamburger]
  en: [burger wrapper, fast food wrapper]
frequency: 3
cases:
  - streamId: residual
    steps: [remove-food]
    basis:
      source: comieco-christmas-2018
warnings: [not-paper]
