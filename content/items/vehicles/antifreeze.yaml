name:
  it: Antigelo
  en: Antifreeze
synonyms:
  it: [liquido refrigerante, liquido del radiatore]
  en: [coolant, radiator fluid]
keywords:
  it: [Paraflu, glicole]
  en: [glycol]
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
warnings: [away-from-children-pets, never-drain]
