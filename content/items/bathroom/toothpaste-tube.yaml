name:
  it: Tubetto del dentifricio
  en: Toothpaste tube
synonyms:
  it: [dentifricio, pasta dentifricia]
  en: [toothpaste]
keywords:
  it: [adesivo per dentiere, Kukident, Mentadent]
  en: [denture adhesive, Colgate]
frequency: 3
cases:
  - when:
      it: Contenitore vuoto
      en: Empty container
    qualifiers: [empty]
    streamId: plastic-metal
    steps:
      - it: Spremi fino in fondo.
        en: Squeeze out the last of it.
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
