name:
  it: Lastra di vetro
  en: Sheet glass
synonyms:
  it: [vetro della finestra]
  en: [window glass, glass pane]
keywords:
  it: [vetro retinato, vetrocamera, vetro stratificato, piano di vetro]
  en: [plate glass, safety glass, glass shelf, stained glass]
frequency: 1
cases:
  - when:
      it: Lastra intera o molti pezzi
      en: Whole pane or many pieces
    qualifiers: [large, intact]
    streamId: bulky
    steps: [tape-glass, check-centre]
    basis:
      source: coreve
  - when:
      it: Pochi frammenti
      en: A few fragments
    qualifiers: [small]
    keywords:
      it: [vetro del quadro]
      en: []
    streamId: residual
    steps: [wrap-sharp]
    basis:
      source: coreve
warnings: [not-glass]
