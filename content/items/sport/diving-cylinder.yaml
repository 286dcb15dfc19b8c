name:
  it: Bombola da sub
  en: Diving cylinder
synonyms:
  it: [bombola per immersioni]
  en: [scuba tank]
frequency: 1
cases:
  - streamId: ask-ama
    steps:
      - it: Non smontare la valvola.
        en: Do not remove the valve.
      - it: Chiedi prima al centro che la ricarica.
        en: First ask the shop that refills it.
    basis:
      principle: no-known-route
warnings: [never-pierce]
