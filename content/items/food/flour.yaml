name:
  it: Farina
  en: Flour
synonyms:
  it: [semola, crusca]
  en: [semolina, bran]
keywords:
  it: [fecola, amido, cacao in polvere, farina con farfalline, latte in polvere, bicarbonato]
  en: [cornflour, cornstarch, cocoa powder, cake mix, cornmeal, baking soda]
frequency: 2
cases:
  - streamId: organic
    steps: [remove-packaging]
    basis:
      principle: kitchen-scraps
