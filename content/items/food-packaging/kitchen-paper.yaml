name:
  it: Carta da cucina
  en: Kitchen paper
synonyms:
  it: [carta assorbente, Scottex]
  en: [paper towel, kitchen roll]
keywords:
  it: [asciugatutto, rotolone, carta casa]
  en: []
frequency: 3
cases:
  - when:
      it: Con cibo o acqua
      en: With food or water
    streamId: organic
    steps:
      - it: Strizzala se è molto bagnata.
        en: Squeeze it out if it is very wet.
    basis:
      source: ama-organic
  - when:
      it: Con detersivi
      en: With cleaning products
    keywords:
      it: [carta assorbente con detersivo]
      en: [paper towel with cleaning product]
    streamId: residual
    steps:
      - it: Tienila fuori dall'organico.
        en: Keep it out of the organic bin.
    basis:
      principle: unrecyclable-paper
warnings: [not-paper]
