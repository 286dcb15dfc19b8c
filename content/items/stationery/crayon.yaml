name:
  it: Pastello a cera
  en: Crayon
synonyms:
  it: [pastello, colori a cera]
  en: [wax crayon]
keywords:
  it: [pastello a olio, carboncino]
  en: [oil pastel, Crayola, charcoal stick]
frequency: 2
cases:
  - streamId: residual
    steps: [donate]
    basis:
      principle: no-separate-collection
