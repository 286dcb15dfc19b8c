name:
  it: Segatura
  en: Sawdust
synonyms:
  it: [trucioli di legno]
  en: [wood shavings]
keywords:
  it: [trucioli, polvere di legno]
  en: [wood dust]
frequency: 1
cases:
  - when:
      it: Senza oli né solventi
      en: Free of oil and solvent
    qualifiers: [clean]
    streamId: residual
    steps:
      - bag-against-dust
      - it: Non conosciamo una regola di AMA che la ammetta nell'organico.
        en: We know no AMA rule that allows it in organic waste.
    basis:
      principle: no-separate-collection
  - when:
      it: Intrisa di olio o solvente
      en: Soaked in oil or solvent
    keywords:
      it: [segatura sporca di olio]
      en: [oily sawdust]
    streamId: hazardous
    steps: [seal-in-tin]
    basis:
      principle: household-chemicals
