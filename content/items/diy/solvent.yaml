name:
  it: Solvente
  en: Solvent
synonyms:
  it: [diluente, acquaragia, trementina]
  en: [paint thinner, white spirit, turpentine]
keywords:
  it: [acqua ragia, diluente nitro, toluene, xilene, metanolo]
  en: [mineral spirits, Varsol, turps, naphtha, brush cleaner, xylene]
frequency: 1
cases:
  - when:
      it: Con prodotto dentro
      en: With product left
    qualifiers: [full]
    streamId: hazardous
    steps: [keep-closed, never-mix]
    basis:
      source: centres-accept-2022
  - when:
      it: Contenitore vuoto
      en: Empty container
    qualifiers: [empty]
    streamId: plastic-metal
    steps: [only-if-empty, hazard-symbol-doubt]
    basis:
      principle: plastic-packaging
warnings: [flammable-product, never-drain]
