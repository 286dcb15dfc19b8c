name:
  it: Fuochi d'artificio
  en: Fireworks
synonyms:
  it: [petardi, botti]
  en: [firecrackers, bangers]
keywords:
  it: [miccette, raudi, fontane pirotecniche, giochi pirotecnici, petardi esplosi]
  en: [pyrotechnics, Roman candle, spent fireworks]
frequency: 1
cases:
  - streamId: ask-ama
    steps:
      - it: Non toccare né riaccendere quelli inesplosi.
        en: Never touch or relight one that failed.
      - it: Se ne trovi uno inesploso, allontanati e chiama il 112.
        en: If you find an unexploded one, move away and call 112.
    basis:
      principle: no-known-route
warnings:
  - it: Anche una batteria di fuochi già usata può nascondere cariche inesplose.
    en: Even a spent multi-shot firework can hide unexploded charges.
