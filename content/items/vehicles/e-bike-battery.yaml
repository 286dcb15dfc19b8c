name:
  it: Batteria della bici elettrica
  en: E-bike battery
synonyms:
  it: [batteria del monopattino]
  en: [e-scooter battery]
keywords:
  it: [batteria e-bike]
  en: [hoverboard battery]
frequency: 1
cases:
  - streamId: ask-ama
    steps:
      - tape-terminals
      - it: Chiedi prima al rivenditore se la ritira.
        en: First ask the dealer whether they take it back.
    basis:
      principle: no-known-route
warnings:
  - it: "Se è gonfia o danneggiata può incendiarsi: non ricaricarla."
    en: "If swollen or damaged it can catch fire: do not charge it."
