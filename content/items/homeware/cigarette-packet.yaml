name:
  it: Pacchetto di sigarette
  en: Cigarette packet
synonyms:
  it: [scatola di sigarette]
  en: [cigarette pack, cigarette box]
keywords:
  it: [stecca di sigarette]
  en: [cigarette carton]
frequency: 3
cases:
  - streamId: paper
    steps:
      - it: Togli la pellicola e la carta argentata.
        en: Remove the film and the foil lining.
    basis:
      source: paginebianche-guide
parts:
  - plastic-film
  - name:
      it: Carta argentata interna
      en: Foil-backed lining
    streamId: residual
    basis:
      principle: no-separate-collection
