name:
  it: Posate compostabili
  en: Compostable cutlery
synonyms:
  it: [posate in bioplastica]
  en: [compostable utensils]
keywords:
  it: [posate biodegradabili, forchetta compostabile, cucchiaino compostabile, bacchette compostabili, paletta del caffè compostabile, stuzzicadenti compostabile]
  en: [biodegradable cutlery, compostable fork, compostable spoon, compostable chopsticks, compostable stirrer, compostable toothpick]
frequency: 2
cases:
  - streamId: organic
    steps: [check-compostable-mark]
    basis:
      source: biorepack
warnings: [biodegradable-not-enough]
