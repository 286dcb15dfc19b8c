name:
  it: Busta della mozzarella
  en: Mozzarella bag
synonyms:
  it: [confezione della mozzarella]
  en: [cheese wrapper]
keywords:
  it: [incarto delle sottilette, busta del grattugiato, confezione del formaggio]
  en: [cheese bag, cheese slice wrapper, milk bag]
frequency: 3
cases:
  - streamId: plastic-metal
    steps:
      - it: Svuota e fai sgocciolare.
        en: Empty it and let it drain.
    basis:
      source: ama-packaging
