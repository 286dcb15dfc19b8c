name:
  it: Funghi
  en: Mushrooms
synonyms:
  it: [scarti di funghi]
  en: [mushroom stalks]
keywords:
  it: [champignon, porcini, tartufo]
  en: [fungi, truffle]
frequency: 2
cases:
  - streamId: organic
    steps: [remove-packaging]
    basis:
      principle: kitchen-scraps
