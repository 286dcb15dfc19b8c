name:
  it: Cazzuola
  en: Trowel
synonyms:
  it: [frattazzo, spatola per stucco]
  en: [putty knife, plastering float]
keywords:
  it: [cucchiara, raschietto, cofana, staggia]
  en: [paint scraper, mortar pan, straight edge]
frequency: 1
cases:
  - streamId: bulky
    steps:
      - it: Gratta via i residui secchi.
        en: Scrape off any dried residue.
    basis:
      principle: wood-metal-object
