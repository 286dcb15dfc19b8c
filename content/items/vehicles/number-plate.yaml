name:
  it: Targa dell'auto
  en: Number plate
synonyms:
  it: [targa, targa del motorino]
  en: [license plate, registration plate]
frequency: 1
cases:
  - streamId: ask-ama
    steps:
      - it: "Non buttarla: chiedi alla Motorizzazione."
        en: "Do not bin it: ask the Motorizzazione."
    basis:
      principle: no-known-route
