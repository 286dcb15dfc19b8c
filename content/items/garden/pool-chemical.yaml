name:
  it: Cloro per piscina
  en: Pool chemicals
synonyms:
  it: [cloro, antialghe]
  en: [pool chlorine, algaecide]
keywords:
  it: [flocculante, correttore di pH]
  en: [chlorine tablets, bromine, spa chemicals, chlorine]
frequency: 1
cases:
  - when:
      it: Con prodotto dentro
      en: With product left
    qualifiers: [full]
    streamId: hazardous
    steps:
      - keep-closed
      - it: Tienilo all'asciutto.
        en: Keep it dry.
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
warnings:
  - it: Mescolato ad acidi o altri prodotti libera gas tossici.
    en: Mixed with acids or other products, it gives off toxic gas.
