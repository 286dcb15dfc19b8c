name:
  it: Gel igienizzante mani
  en: Hand sanitiser
synonyms:
  it: [igienizzante mani, gel disinfettante]
  en: [hand sanitizer, hand gel]
keywords:
  it: [Amuchina gel]
  en: [Purell]
frequency: 2
cases:
  - when:
      it: Contenitore vuoto
      en: Empty container
    qualifiers: [empty]
    streamId: plastic-metal
    steps: [only-if-empty]
    basis:
      principle: plastic-packaging
  - when:
      it: Con prodotto dentro
      en: With product left
    qualifiers: [full]
    streamId: hazardous
    steps: [keep-closed, flammable-product]
    basis:
      principle: household-chemicals
