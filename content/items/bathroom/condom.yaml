name:
  it: Preservativo
  en: Condom
synonyms:
  it: [profilattico, condom]
  en: [prophylactic]
keywords:
  it: [Durex]
  en: [Durex, dental dam]
frequency: 2
cases:
  - streamId: residual
    steps:
      - it: Annoda e avvolgi in un po' di carta.
        en: Knot it and wrap it in a little paper.
    basis:
      principle: no-separate-collection
parts: [card-box]
warnings: [never-flush]
