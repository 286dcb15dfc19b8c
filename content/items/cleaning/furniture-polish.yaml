name:
  it: Lucido per mobili
  en: Furniture polish
synonyms:
  it: [cera per mobili, olio paglierino]
  en: [wood polish, furniture wax]
keywords:
  it: [cera per pavimenti, decerante]
  en: [floor wax, floor polish, wax stripper]
frequency: 1
cases:
  - when:
      it: Con prodotto dentro
      en: With product left
    qualifiers: [full]
    streamId: hazardous
    steps: [keep-closed, flammable-product]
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
      it: [spray antipolvere]
      en: [dusting spray, Pledge]
    streamId: hazardous
    steps: [refit-cap]
    basis:
      principle: pressurised-gas
warnings: [never-drain]
