name:
  it: Posate di metallo
  en: Metal cutlery
synonyms:
  it: [posate, forchetta, cucchiaio]
  en: [cutlery, fork, spoon]
keywords:
  it: [cucchiaino, posate di acciaio]
  en: [teaspoon, silverware, flatware]
frequency: 2
cases:
  - when:
      it: Uno o due pezzi
      en: One or two pieces
    qualifiers: [small]
    streamId: residual
    steps: [remove-food]
    basis:
      principle: no-separate-collection
  - when:
      it: Un servizio
      en: A whole set
    qualifiers: [large]
    keywords:
      it: [servizio di posate, posateria, argenteria]
      en: [cutlery set]
    streamId: bulky
    steps:
      - it: Legale in un mazzo.
        en: Tie them in a bundle.
      - donate
    basis:
      principle: wood-metal-object
warnings: [not-packaging]
