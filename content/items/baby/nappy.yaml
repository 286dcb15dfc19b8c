name:
  it: Pannolino
  en: Nappy
synonyms:
  it: [pannolini usa e getta, pannolino per bambini]
  en: [diaper, disposable nappy]
keywords:
  it: [Pampers, pannolino sporco, pannolino a mutandina, pannolini compostabili]
  en: [Pampers, Huggies, pull-ups, training pants, compostable diapers]
frequency: 3
cases:
  - streamId: residual
    steps:
      - it: Arrotolalo e chiudilo con le linguette.
        en: Roll it up and close it with its tabs.
      - close-in-bag
    basis:
      source: nappies-2019
parts: [outer-plastic-pack]
warnings:
  - it: "Sui pannolini compostabili le guide non concordano: nel dubbio, indifferenziato."
    en: "Guides disagree on compostable nappies: if in doubt, use residual waste."
