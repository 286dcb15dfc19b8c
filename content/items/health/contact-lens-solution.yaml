name:
  it: Liquido per lenti a contatto
  en: Contact lens solution
synonyms:
  it: [soluzione per lenti]
  en: [lens solution bottle]
frequency: 2
cases:
  - when:
      it: Contenitore vuoto
      en: Empty container
    qualifiers: [empty]
    keywords:
      it: [blister delle lenti a contatto]
      en: [contact lens blister]
    streamId: plastic-metal
    steps: [empty]
    basis:
      principle: plastic-packaging
  - when:
      it: Con prodotto dentro
      en: With product left
    qualifiers: [full]
    streamId: residual
    steps: [keep-closed]
    basis:
      principle: no-separate-collection
parts: [card-box]
