name:
  it: Conchiglie
  en: Seashells
synonyms:
  it: [conchiglie decorative]
  en: [decorative shells]
frequency: 1
cases:
  - streamId: residual
    steps: [wrap-sharp]
    basis:
      principle: no-separate-collection
warnings:
  - it: I gusci di cozze e vongole mangiate sono invece scarti di cucina.
    en: Shells left from a meal of mussels or clams are kitchen scraps instead.
