name:
  it: Chips da imballaggio
  en: Packing peanuts
synonyms:
  it: [patatine di polistirolo]
  en: [packing chips, loose fill]
keywords:
  it: [palline di polistirolo, riempitivo per pacchi]
  en: [foam peanuts]
frequency: 1
cases:
  - when:
      it: Di polistirolo
      en: Polystyrene
    qualifiers: [polystyrene, plastic]
    streamId: plastic-metal
    steps:
      - it: Chiudile nel sacchetto, perché volano via.
        en: Tie them in the bag, as they blow away.
    basis:
      principle: plastic-packaging
  - when:
      it: Con marchio compostabile
      en: Certified compostable
    qualifiers: [compostable]
    keywords:
      it: [chips di amido di mais]
      en: [starch packing peanuts]
    streamId: organic
    steps: [check-compostable-mark]
    basis:
      principle: certified-compostable
