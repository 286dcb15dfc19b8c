name:
  it: Fuochi d'artificio
  en: Fireworks
synonyms:
  it: [petardi, botti]
  en: [firecrackers, bangers]
keywords:
  it: [miccette, raudi, fontane pirotecniche, giochi pirotecnici]
  en: [pyrotechnics, Roman candle]
frequency: 1
cases:
  - when:
      it: Inesplosi o mai usati
      en: Unexploded or unused
    qualifiers: [full]
    streamId: ask-ama
    steps:
      - it: Non toccare né riaccendere quelli inesplosi.
        en: Never touch or relight one that failed.
      - it: Se ne trovi uno inesploso, allontanati e chiama il 112.
        en: If you find an unexploded one, move away and call 112.
    basis:
      principle: no-known-route
  - when:
      it: Già esplosi
      en: Already fired
    qualifiers: [empty]
    keywords:
      it: [petardi esplosi]
      en: [spent fireworks]
    streamId: ask-ama
    steps:
      - cool
      - it: Una batteria di fuochi può nascondere cariche inesplose.
        en: A multi-shot firework can hide unexploded charges.
    basis:
      principle: no-known-route
