name:
  it: Dolci
  en: Cake
synonyms:
  it: [torta, dolciumi]
  en: [pastries, dessert]
keywords:
  it: [merendine, cornetto, brioche, crostata, panettone, pandoro, pastarelle, budino, dolcetti, maritozzo, frappe, colomba pasquale]
  en: [baked goods, muffin, doughnut, croissant, pie, pudding, pancakes]
frequency: 2
cases:
  - streamId: organic
    steps:
      - it: Togli pirottini, candeline e decorazioni.
        en: Remove cases, candles and decorations.
    basis:
      source: ama-organic
