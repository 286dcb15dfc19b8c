name:
  it: Gomma da masticare
  en: Chewing gum
synonyms:
  it: [chewing gum, gomma americana]
  en: [gum, bubble gum]
keywords:
  it: [cingomma, ciunga, Big Babol]
  en: []
frequency: 3
cases:
  - streamId: residual
    steps:
      - it: Avvolgila in un pezzetto di carta.
        en: Wrap it in a scrap of paper.
    basis:
      principle: no-separate-collection
warnings:
  - it: "Non va nell'organico: la base è gomma sintetica."
    en: "It is not organic waste: its base is synthetic rubber."
