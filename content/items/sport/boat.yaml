name:
  it: Canoa
  en: Canoe
synonyms:
  it: [kayak]
  en: [kayak]
frequency: 1
cases:
  - when:
      it: Senza motore
      en: No engine
    streamId: bulky
    steps: [drain-water, check-centre]
    basis:
      principle: bulky-object
  - when:
      it: Barca o gommone a motore
      en: Boat with an engine
    keywords:
      it: [barca, gommone, motore fuoribordo]
      en: [boat, outboard motor, jet ski]
    streamId: ask-ama
    steps:
      - it: Chiedi prima a un cantiere nautico.
        en: First ask a boatyard.
      - report-fuel-left
    basis:
      principle: no-known-route
