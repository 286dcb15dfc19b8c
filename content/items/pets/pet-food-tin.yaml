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
    steps: [empty, push-lid-inside]
    basis:
      source: ama-packaging
