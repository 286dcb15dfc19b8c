name:
  it: Convertitore di ruggine
  en: Rust remover
synonyms:
  it: [sciogli ruggine]
  en: [rust converter]
keywords:
  it: [Ferox, disossidante]
  en: [naval jelly]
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
      it: Contenitore vuoto
      en: Empty container
    qualifiers: [empty]
    streamId: plastic-metal
    steps: [only-if-empty, hazard-symbol-doubt]
    basis:
      principle: plastic-packaging
warnings: [never-drain]
