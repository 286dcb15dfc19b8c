name:
  it: Flacone di detersivo
  en: Detergent bottle
synonyms:
  it: [detersivo, bottiglia del detersivo]
  en: [detergent, detergent jug]
keywords:
  it: [detersivo per lavatrice, detersivo liquido, ricarica del detersivo, tanica del detersivo, Dash]
  en: [laundry detergent, laundry liquid, detergent refill pouch]
frequency: 3
cases:
  - when:
      it: Flacone vuoto
      en: Empty bottle
    qualifiers: [empty]
    streamId: plastic-metal
    steps: [empty-rinse-squash]
    basis:
      source: perseidi-blog
  - when:
      it: Con prodotto dentro
      en: With product left
    qualifiers: [full]
    streamId: hazardous
    steps: [keep-closed, never-mix]
    basis:
      principle: household-chemicals
