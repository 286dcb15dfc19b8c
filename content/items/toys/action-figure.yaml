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
  - when:
      it: Senza pile
      en: Without a battery
    streamId: residual
    steps: [check-no-battery, donate]
    basis:
      source: sorting-guide-2019
  - when:
      it: Con luci o suoni
      en: With lights or sounds
    qualifiers: [electric]
    streamId: electricals
    steps: [remove-batteries, small-device-take-back]
    basis:
      principle: electrical
warnings: [not-packaging]
