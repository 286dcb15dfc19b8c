name:
  it: Prodotti per l'auto
  en: Car care product
synonyms:
  it: [cera per auto, additivo per carburante]
  en: [car wax, fuel additive]
keywords:
  it: [AdBlue, pasta abrasiva, shampoo per auto]
  en: [AdBlue, car polish, engine degreaser, wheel cleaner]
frequency: 1
cases:
  - when:
      it: Con prodotto dentro
      en: With product left
    qualifiers: [full]
    streamId: hazardous
    steps: [keep-closed, never-mix]
    basis:
      principle: household-chemicals
  - when:
      it: Contenitore vuoto
      en: Empty container
    qualifiers: [empty]
    streamId: plastic-metal
    steps: [only-if-empty, hazard-symbol-doubt]
    basis:
      principle: plastic-packaging
  - when:
      it: Bomboletta non vuota
      en: Aerosol, not empty
    qualifiers: [full]
    keywords:
      it: [lucida cruscotto, gonfia e ripara]
      en: [brake cleaner, carburetor cleaner]
    streamId: hazardous
    steps: [refit-cap, never-pierce]
    basis:
      principle: pressurised-gas
