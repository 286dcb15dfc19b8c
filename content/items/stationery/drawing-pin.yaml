name:
  it: Puntina da disegno
  en: Drawing pin
synonyms:
  it: [puntina]
  en: [thumbtack, push pin]
keywords:
  it: []
  en: [tack]
frequency: 1
cases:
  - streamId: residual
    steps:
      - it: Chiudi le punte nel nastro adesivo.
        en: Cover the points with tape.
    basis:
      principle: no-separate-collection
warnings: [not-packaging]
