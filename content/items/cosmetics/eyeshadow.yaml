name:
  it: Ombretto
  en: Eyeshadow
synonyms:
  it: [palette di ombretti, trousse]
  en: [eye shadow, make-up palette]
keywords:
  it: [cipria, fard, blush, terra abbronzante, portacipria]
  en: [face powder, powder compact, blusher, blush, bronzer]
frequency: 1
cases:
  - when:
      it: Con prodotto dentro
      en: With product left
    qualifiers: [full]
    streamId: residual
    steps: [keep-closed]
    basis:
      principle: no-separate-collection
  - when:
      it: Contenitore vuoto
      en: Empty container
    qualifiers: [empty]
    streamId: plastic-metal
    steps:
      - it: Togli specchietto e residui.
        en: Remove the mirror and any residue.
    basis:
      principle: plastic-packaging
parts:
  - name:
      it: Specchietto
      en: Mirror
    streamId: residual
    basis:
      source: coreve
