name:
  it: Cartuccia d'inchiostro
  en: Ink cartridge
synonyms:
  it: [cartuccia della stampante, cartuccia inkjet]
  en: [printer cartridge, inkjet cartridge]
keywords:
  it: [cartuccia, inchiostro per stampante, testina di stampa]
  en: [cartridge, printer ink, print head]
frequency: 2
cases:
  - streamId: hazardous
    steps: [bag-against-leaks]
    basis:
      principle: paint-solvents
