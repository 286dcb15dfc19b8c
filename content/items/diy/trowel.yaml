name:
  it: Cazzuola
  en: Trowel
synonyms:
  it: [frattazzo, spatola per stucco]
  en: [putty knife, plastering float]
keywords:
  it: [cucchiara, raschietto, cofana]
  en: [paint scraper, mortar pan]
frequency: 1
cases:
  - streamId: bulky
    steps:
      - it: Gratta via la malta secca.
        en: Scrape off dried mortar.
    basis:
      principle: wood-metal-object
