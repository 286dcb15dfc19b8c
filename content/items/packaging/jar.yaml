name:
  it: Barattolo
  en: Jar
synonyms:
  it: [vasetto]
  en: [canister]
keywords:
  it: [barattolino]
  en: []
frequency: 3
cases:
  - when:
      it: Di vetro
      en: Glass
    qualifiers: [glass]
    streamId: glass
    steps:
      - it: Svuota e svita il coperchio.
        en: Empty it and unscrew the lid.
    basis:
      source: glass-campaign-2023
  - when:
      it: Di metallo o plastica
      en: Metal or plastic
    qualifiers: [metal, plastic]
    streamId: plastic-metal
    steps: [empty-rinse]
    basis:
      source: ama-packaging
  - when:
      it: Di ceramica
      en: Ceramic
    qualifiers: [ceramic]
    streamId: residual
    steps: [wrap-if-shattered]
    basis:
      principle: other-glass-ceramics
  - when:
      it: Con residui pericolosi
      en: With hazardous product left
    keywords:
      it: [barattolo con residui pericolosi]
      en: [jar with hazardous residue]
    streamId: hazardous
    steps: [keep-closed]
    basis:
      principle: household-chemicals
