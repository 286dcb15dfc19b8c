name:
  it: Detergente per WC
  en: Toilet cleaner
synonyms:
  it: [gel per WC]
  en: [toilet bowl cleaner]
keywords:
  it: [WC Net, Anitra WC]
  en: [Toilet Duck]
frequency: 2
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
      it: Flacone vuoto
      en: Empty bottle
    qualifiers: [empty]
    streamId: plastic-metal
    steps: [only-if-empty, hazard-symbol-doubt]
    basis:
      source: perseidi-blog
warnings: [never-mix]
