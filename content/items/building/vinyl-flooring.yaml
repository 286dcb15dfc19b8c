name:
  it: Linoleum
  en: Vinyl flooring
synonyms:
  it: [pavimento vinilico, pavimento in PVC]
  en: [linoleum, lino]
keywords:
  it: [pavimento in gomma]
  en: [vinyl tile, rubber flooring]
frequency: 1
cases:
  - when:
      it: Posato di recente
      en: Laid in recent years
    streamId: bulky
    steps: [roll-and-tie, check-centre]
    basis:
      principle: bulky-object
  - when:
      it: Può contenere amianto
      en: May contain asbestos
    keywords:
      it: [vinil amianto]
      en: [vinyl asbestos tile]
    streamId: ask-ama
    steps: [asbestos-do-not-touch, asbestos-specialist]
    basis:
      principle: asbestos
warnings:
  - it: "I vecchi pavimenti vinilici e la loro colla possono contenere amianto: falli controllare prima di toglierli."
    en: "Old vinyl floors and their glue may contain asbestos: have them checked before lifting them."
