name:
  it: Biglietto
  en: Ticket
synonyms:
  it: [biglietto dell'autobus, biglietto della metro]
  en: [bus ticket, metro ticket]
keywords:
  it: [biglietto ATAC, BIT, biglietto del treno, biglietto del cinema, ticket del parcheggio, carta d'imbarco]
  en: [train ticket, cinema ticket, parking ticket, boarding pass, transit ticket]
frequency: 3
cases:
  - when:
      it: Termico o con banda magnetica
      en: Thermal or with a magnetic stripe
    qualifiers: [coated]
    streamId: residual
    steps:
      - not-paper
      - it: "Graffialo con l'unghia: se resta un segno scuro è carta termica."
        en: "Scratch it with a fingernail: a dark mark means thermal paper."
    basis:
      principle: unrecyclable-paper
  - when:
      it: Di carta comune
      en: Ordinary paper
    qualifiers: [paper]
    streamId: paper
    steps: [clean-dry-paper]
    basis:
      principle: clean-paper
  - when:
      it: Con chip contactless
      en: With a contactless chip
    qualifiers: [electric]
    streamId: electricals
    steps:
      - it: "Guarda in controluce: il chip si vede."
        en: Hold it to the light to see the chip.
      - small-device-take-back
    basis:
      principle: electrical
