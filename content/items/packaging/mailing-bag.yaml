name:
  it: Busta di plastica per spedizioni
  en: Plastic mailing bag
synonyms:
  it: [busta del corriere]
  en: [poly mailer, courier bag]
keywords:
  it: [busta di Vinted, busta di Zalando]
  en: [plastic shipping envelope]
frequency: 2
cases:
  - streamId: plastic-metal
    steps:
      - it: Svuota e stacca l'etichetta con l'indirizzo.
        en: Empty it and peel off the address label.
    basis:
      source: ama-packaging
