name:
  it: Borsa dell'acqua calda
  en: Hot water bottle
synonyms:
  it: [boule]
  en: [hot water bag]
keywords:
  it: [borsa del ghiaccio]
  en: []
frequency: 1
cases:
  - when:
      it: Di gomma
      en: Rubber
    qualifiers: [rubber]
    streamId: residual
    steps: [empty]
    basis:
      principle: no-separate-collection
  - when:
      it: Elettrica
      en: Electric
    qualifiers: [electric]
    streamId: electricals
    steps:
      - it: Non aprire e non svuotare.
        en: Do not open or empty it.
    basis:
      principle: electrical
warnings: [not-packaging]
