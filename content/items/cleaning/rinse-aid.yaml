name:
  it: Brillantante
  en: Rinse aid
synonyms:
  it: [brillantante per lavastoviglie]
  en: [dishwasher rinse agent]
keywords:
  it: [gel per lavastoviglie]
  en: [dishwasher gel]
frequency: 2
cases:
  - when:
      it: Flacone vuoto
      en: Empty bottle
    qualifiers: [empty]
    streamId: plastic-metal
    steps: [empty-rinse-squash]
    basis:
      principle: plastic-packaging
  - when:
      it: Con prodotto dentro
      en: With product left
    qualifiers: [full]
    streamId: hazardous
    steps: [keep-closed, never-mix]
    basis:
      principle: household-chemicals
