name:
  it: Anticalcare
  en: Limescale remover
synonyms:
  it: [decalcificante, disincrostante]
  en: [descaler, lime remover]
keywords:
  it: [Viakal, Calgon, curalavatrice, acido citrico]
  en: [CLR, washing machine cleaner, citric acid]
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
      it: [flacone dell'anticalcare]
      en: [descaler bottle]
    streamId: plastic-metal
    steps: [only-if-empty]
    basis:
      principle: plastic-packaging
