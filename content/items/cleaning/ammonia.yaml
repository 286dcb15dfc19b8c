name:
  it: Ammoniaca
  en: Ammonia
synonyms:
  it: [ammoniaca profumata]
  en: [household ammonia]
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
      it: Flacone vuoto
      en: Empty bottle
    qualifiers: [empty]
    keywords:
      it: [flacone dell'ammoniaca]
      en: [ammonia bottle]
    streamId: plastic-metal
    steps: [only-if-empty, hazard-symbol-doubt]
    basis:
      principle: plastic-packaging
warnings:
  - it: Con la candeggina sprigiona gas tossici.
    en: With bleach it gives off toxic gas.
