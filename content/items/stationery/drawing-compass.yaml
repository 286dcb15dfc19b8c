name:
  it: Compasso
  en: Drawing compass
synonyms:
  it: [balaustrone]
  en: [pair of compasses]
keywords:
  it: []
  en: [geometry set]
frequency: 1
cases:
  - streamId: residual
    steps:
      - it: Chiudi le punte nel nastro adesivo.
        en: Cover the points with tape.
    basis:
      principle: no-separate-collection
warnings: [not-packaging]
