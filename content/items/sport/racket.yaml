name:
  it: Racchetta
  en: Racket
synonyms:
  it: [racchetta da tennis, racchetta da padel]
  en: [tennis racket, padel racket]
keywords:
  it: [racchettoni]
  en: [racquet, badminton racket]
frequency: 1
cases:
  - when:
      it: Da tennis, padel o spiaggia
      en: Tennis, padel or beach
    qualifiers: [large]
    streamId: bulky
    steps: [donate]
    basis:
      principle: bulky-object
  - when:
      it: Da ping pong
      en: Table tennis
    qualifiers: [small]
    keywords:
      it: [racchetta da ping pong]
      en: [ping pong paddle]
    streamId: residual
    steps: [donate]
    basis:
      principle: no-separate-collection
