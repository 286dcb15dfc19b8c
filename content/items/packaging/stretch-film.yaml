name:
  it: Film da imballaggio
  en: Plastic packaging film
synonyms:
  it: [cellophane, film estensibile, pellicola da imballaggio]
  en: [cellophane, shrink wrap, stretch wrap]
keywords:
  it: [cellofan, sacchetto di cellophane, termoretraibile, nylon da imballaggio, cellophane delle riviste, pellicola di plastica]
  en: [plastic film, cellophane bag, pallet wrap, soft plastic, magazine wrap]
frequency: 2
cases:
  - streamId: plastic-metal
    steps: [roll-up-tightly]
    basis:
      principle: plastic-packaging
