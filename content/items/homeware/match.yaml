name:
  it: Fiammifero
  en: Match
synonyms:
  it: [cerino, zolfanello]
  en: [matchstick]
keywords:
  it: [svedesi, minerva]
  en: [matchbook]
frequency: 2
cases:
  - streamId: residual
    steps:
      - it: Bagnalo, anche se non è stato usato.
        en: Wet it, even if it is unused.
    basis:
      principle: no-separate-collection
parts:
  - name:
      it: Scatola, senza la striscia
      en: Box, without the striker
    streamId: paper
    basis:
      principle: clean-paper
