name:
  it: Mobile TV
  en: TV stand
synonyms:
  it: [porta TV, parete attrezzata]
  en: [TV unit, wall unit]
keywords:
  it: [mobile del soggiorno]
  en: [entertainment center]
frequency: 1
cases:
  - streamId: bulky
    steps: [empty-furniture, protect-glass-panels]
    homePickup: true
    basis:
      source: centres-accept-2022
