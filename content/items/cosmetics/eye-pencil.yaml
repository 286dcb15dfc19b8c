name:
  it: Matita per occhi
  en: Eye pencil
synonyms:
  it: [matita per il trucco, kajal]
  en: [make-up pencil, kohl]
keywords:
  it: [matita per labbra, matita per sopracciglia]
  en: [lip liner, eyebrow pencil]
frequency: 2
cases:
  - streamId: residual
    steps: [object-not-packaging]
    basis:
      principle: no-separate-collection
