name:
  it: Repellente per zanzare
  en: Insect repellent
synonyms:
  it: [antizanzare, spray antizanzare]
  en: [mosquito repellent, bug repellent]
keywords:
  it: [Autan, insettorepellente]
  en: [DEET]
frequency: 2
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
    steps:
      - only-if-empty
      - it: Se è una bomboletta, controlla che non esca più gas.
        en: If it is an aerosol, check that no more gas comes out.
      - hazard-symbol-doubt
    basis:
      principle: plastic-packaging
