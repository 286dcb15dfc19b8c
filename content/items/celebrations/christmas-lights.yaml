name:
  it: Luci di Natale
  en: Christmas lights
synonyms:
  it: [lucine, catena luminosa, luminarie]
  en: [fairy lights, string lights]
keywords:
  it: [luci dell'albero, decorazione luminosa, festone luminoso]
  en: [holiday lights, light-up decoration, light-up tinsel]
frequency: 2
cases:
  - streamId: electricals
    steps: [roll-and-tie, remove-batteries]
    basis:
      principle: electrical
parts: [batteries]
