name:
  it: Tempere e acquerelli
  en: Poster paints and watercolours
synonyms:
  it: [tempere, acquerelli, colori a dita]
  en: [poster paint, watercolours, finger paint]
keywords:
  it: [colori a tempera, acquarelli, guazzo]
  en: [tempera, gouache, watercolors]
frequency: 2
cases:
  - when:
      it: Atossici, con colore rimasto
      en: Non-toxic, with paint left
    qualifiers: [full]
    streamId: residual
    steps: [dry-out]
    basis:
      principle: no-separate-collection
  - when:
      it: Tubetto o flacone vuoto
      en: Empty tube or bottle
    qualifiers: [empty]
    streamId: plastic-metal
    steps: [empty-rinse]
    basis:
      principle: plastic-packaging
  - when:
      it: Con simboli di pericolo
      en: With hazard symbols
    streamId: hazardous
    steps: [keep-closed]
    basis:
      principle: paint-solvents
