name:
  it: Linguetta della lattina
  en: Ring pull
synonyms:
  it: [anello della lattina]
  en: [can tab]
keywords:
  it: [linguetta]
  en: [pop tab, pull tab]
frequency: 2
cases:
  - streamId: plastic-metal
    steps:
      - it: Puoi lasciarla attaccata alla lattina.
        en: You can leave it on the can.
    basis:
      principle: aluminium-packaging
