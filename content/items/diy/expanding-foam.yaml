name:
  it: Schiuma poliuretanica
  en: Expanding foam
synonyms:
  it: [schiuma espansa]
  en: [spray foam]
keywords:
  it: [poliuretano spray]
  en: [polyurethane foam can]
frequency: 1
cases:
  - when:
      it: Bomboletta, anche usata
      en: The can, even used
    qualifiers: [full, empty]
    streamId: hazardous
    steps: [refit-cap, never-pierce]
    basis:
      principle: pressurised-gas
  - when:
      it: Ritagli induriti
      en: Cured offcuts
    keywords:
      it: [schiuma indurita]
      en: [cured foam]
    streamId: residual
    steps: [bag-small-pieces]
    basis:
      principle: plastic-object
