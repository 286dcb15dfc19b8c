name:
  it: Macchina da scrivere
  en: Typewriter
synonyms:
  it: []
  en: []
keywords:
  it: [Olivetti]
  en: [Olivetti]
frequency: 1
cases:
  - when:
      it: Meccanica
      en: Mechanical
    qualifiers: [manual]
    streamId: bulky
    steps:
      - it: Togli il nastro inchiostrato.
        en: Take out the ink ribbon.
      - donate
    basis:
      principle: wood-metal-object
  - when:
      it: Elettrica
      en: Electric
    qualifiers: [electric]
    streamId: electricals
    steps:
      - it: Togli il nastro inchiostrato.
        en: Take out the ink ribbon.
      - unplug-wind-cable
    basis:
      principle: electrical
parts:
  - name:
      it: Nastro inchiostrato
      en: Ink ribbon
    streamId: hazardous
    basis:
      principle: paint-solvents
