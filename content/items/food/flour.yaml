name:
  it: Farina
  en: Flour
synonyms:
  it: [semola, crusca]
  en: [semolina, bran]
keywords:
  it: [fecola, amido, cacao in polvere, farina con farfalline]
  en: [cornflour, cornstarch, cocoa powder, cake mix]
frequency: 2
cases:
  - streamId: organic
    steps: [remove-packaging]
    basis:
      principle: kitchen-scraps
