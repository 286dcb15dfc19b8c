name:
  it: Detergente per forno
  en: Oven cleaner
synonyms:
  it: [pulisciforno]
  en: [grill cleaner]
keywords:
  it: [Fornet, spray per forno]
  en: [Easy-Off, oven spray]
frequency: 1
cases:
  - when:
      it: Con prodotto dentro
      en: With product left
    qualifiers: [full]
    streamId: hazardous
    steps: [keep-closed, corrosive-product]
    basis:
      principle: household-chemicals
  - when:
      it: Contenitore vuoto
      en: Empty container
    qualifiers: [empty]
    streamId: plastic-metal
    steps:
      - only-if-empty
      - it: Se è una bomboletta, controlla che non esca più gas.
        en: If it is an aerosol, check that no more gas comes out.
      - hazard-symbol-doubt
    basis:
      principle: plastic-packaging
