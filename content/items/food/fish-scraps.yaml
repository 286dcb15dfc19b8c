name:
  it: Scarti di pesce
  en: Fish scraps
synonyms:
  it: [pesce, lische]
  en: [fish, fish bones]
keywords:
  it: [spine di pesce, teste di pesce, squame, interiora, tonno, salmone, baccalà, sushi, sardine, acciughe, alici, merluzzo, orata, spigola, sgombro, trota]
  en: [fish skin, fish heads, fish guts, tuna, salmon, sushi, cod, sardines]
frequency: 3
cases:
  - streamId: organic
    steps: [drain, tie-bag-odour]
    basis:
      source: cic-2017
