name:
  it: Fazzoletto di carta
  en: Paper tissue
synonyms:
  it: [fazzoletto, fazzolettino]
  en: [tissue, facial tissue]
keywords:
  it: [Kleenex, fazzoletti Tempo, fazzoletto da naso]
  en: [Kleenex, paper handkerchief]
frequency: 3
cases:
  - when:
      it: Usato per naso o mani
      en: Used for nose or hands
    keywords:
      it: [fazzoletti usati, fazzoletto sporco]
      en: [used tissues, dirty tissue]
    streamId: organic
    steps:
      - it: Togli il pacchetto di plastica.
        en: Keep the plastic packet out.
    basis:
      source: ama-organic
  - when:
      it: Con trucco o detersivi
      en: With make-up or cleaners
    keywords:
      it: [velina struccante]
      en: [make-up tissue]
    streamId: residual
    steps: [close-in-bag]
    basis:
      principle: unrecyclable-paper
parts: [outer-plastic-pack]
warnings: [not-paper]
