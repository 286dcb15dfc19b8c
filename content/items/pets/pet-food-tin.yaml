name:
  it: Scatoletta di cibo per animali
  en: Pet food tin
synonyms:
  it: [scatoletta del gatto, scatoletta del cane]
  en: [cat food can, dog food can]
keywords:
  it: [vaschetta di cibo per gatti]
  en: [pet food tray]
frequency: 3
cases:
  - streamId: plastic-metal
    steps:
      - empty
      - it: "Spingi il coperchio all'interno: taglia."
        en: "Push the lid inside: it is sharp."
    basis:
      source: ama-packaging
