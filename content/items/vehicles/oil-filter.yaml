name:
  it: Filtro dell'olio
  en: Oil filter
synonyms:
  it: [filtro del carburante]
  en: [fuel filter]
keywords:
  it: [filtro del gasolio]
  en: [diesel filter]
frequency: 1
cases:
  - streamId: hazardous
    steps:
      - it: Chiudilo in un contenitore che non perda.
        en: Seal it in a leakproof container.
      - ask-garage
    basis:
      principle: household-chemicals
