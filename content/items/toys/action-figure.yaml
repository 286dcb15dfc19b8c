name:
  it: Pupazzetto
  en: Action figure
synonyms:
  it: [soldatini, sorpresina]
  en: [toy figure, toy soldiers]
keywords:
  it: [Playmobil, sorpresa Kinder, dinosauro giocattolo, Funko Pop, animaletti di plastica, action figure]
  en: [Playmobil, Funko Pop, Happy Meal toy, toy dinosaur]
frequency: 2
cases:
  - streamId: residual
    steps: [check-no-battery, donate]
    basis:
      source: sorting-guide-2019
warnings: [not-packaging]
