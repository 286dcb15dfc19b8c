name:
  it: Naftalina
  en: Mothballs
synonyms:
  it: [antitarme, tarmicida]
  en: [moth repellent, moth balls]
keywords:
  it: [canfora]
  en: [camphor, naphthalene]
frequency: 1
cases:
  - when:
      it: Prodotto avanzato
      en: Leftover product
    qualifiers: [full]
    streamId: hazardous
    steps:
      - it: Chiudi in un barattolo.
        en: Seal it in a jar.
      - away-from-children-pets
    basis:
      principle: household-chemicals
  - when:
      it: Foglietto esaurito
      en: Used-up strip
    qualifiers: [empty]
    keywords:
      it: [foglietti antitarme esauriti]
      en: [used moth strips]
    streamId: residual
    steps: [close-in-bag]
    basis:
      principle: no-separate-collection
