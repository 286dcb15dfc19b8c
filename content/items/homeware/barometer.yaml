name:
  it: Barometro
  en: Barometer
synonyms:
  it: [barometro da parete]
  en: [weather glass]
frequency: 1
cases:
  - when:
      it: Con colonna di mercurio
      en: With a mercury column
    streamId: ask-ama
    steps:
      - it: Tienilo dritto e proteggi il tubo di vetro.
        en: Keep it upright and protect the glass tube.
    basis:
      principle: no-known-route
  - when:
      it: A lancetta, senza mercurio
      en: Dial type, with no mercury
    qualifiers: [manual]
    keywords:
      it: [barometro aneroide]
      en: [aneroid barometer]
    streamId: residual
    steps:
      - it: Controlla che non abbia liquido argentato.
        en: Check that it holds no silvery liquid.
    basis:
      principle: no-separate-collection
