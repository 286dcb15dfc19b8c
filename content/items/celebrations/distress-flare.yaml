name:
  it: Razzo di segnalazione
  en: Distress flare
synonyms:
  it: [fumogeno, bengala]
  en: [flare, smoke bomb]
keywords:
  it: [razzi nautici]
  en: [marine flare, road flare]
frequency: 1
cases:
  - streamId: ask-ama
    steps:
      - it: Non accenderlo e non smontarlo.
        en: Do not fire it or take it apart.
      - it: Chiedi prima al rivenditore se lo ritira.
        en: First ask the seller whether they take it back.
    basis:
      principle: no-known-route
