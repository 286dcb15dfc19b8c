name:
  it: Crema per il corpo
  en: Body lotion
synonyms:
  it: [latte corpo, lozione]
  en: [lotion, lotion bottle, body cream]
keywords:
  it: [Nivea, scrub, vaselina, burro di karitè, gel lubrificante intimo, olio per massaggi]
  en: [body butter, body scrub, Vaseline, petroleum jelly]
frequency: 2
cases:
  - when:
      it: Contenitore vuoto
      en: Empty container
    qualifiers: [empty]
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
