name:
  it: Fotocopiatrice
  en: Photocopier
synonyms:
  it: [copiatrice]
  en: [copier, copy machine]
keywords:
  it: []
  en: [Xerox]
frequency: 1
cases:
  - streamId: electricals
    steps: [remove-cartridges, erase-data]
    basis:
      principle: electrical
parts: [toner]
