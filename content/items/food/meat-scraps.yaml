name:
  it: Scarti di carne
  en: Meat scraps
synonyms:
  it: [carne, carne cruda]
  en: [meat, raw meat]
keywords:
  it: [pollo, pelle di pollo, frattaglie, cotenna, hamburger, polpette, bistecca, abbacchio, grasso della carne, tacchino, coniglio, agnello, maiale, manzo, vitello, trippa, arrosto]
  en: [chicken, poultry, turkey, beef, pork, lamb, offal, gristle, burger, steak]
frequency: 3
cases:
  - streamId: organic
    steps: [drain, tie-bag-odour]
    basis:
      source: cic-2017
