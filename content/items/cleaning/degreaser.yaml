name:
  it: Sgrassatore
  en: Degreaser
synonyms:
  it: [sgrassante]
  en: [kitchen cleaner]
keywords:
  it: [Chanteclair]
  en: []
frequency: 2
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
      it: [flacone dello sgrassatore]
      en: [degreaser bottle]
    streamId: plastic-metal
    steps: [only-if-empty]
    basis:
      source: perseidi-blog
parts: [pump-or-trigger]
