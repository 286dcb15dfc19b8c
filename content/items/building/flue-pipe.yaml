name:
  it: Canna fumaria
  en: Flue pipe
synonyms:
  it: [tubo del camino]
  en: [chimney pipe]
frequency: 1
cases:
  - when:
      it: Può contenere amianto
      en: May contain asbestos
    keywords:
      it: [canna fumaria in amianto]
      en: [asbestos flue]
    streamId: ask-ama
    steps: [asbestos-do-not-touch, asbestos-specialist]
    basis:
      source: ama-summary-2018
  - when:
      it: Di metallo
      en: Metal
    qualifiers: [metal]
    keywords:
      it: [tubo della stufa]
      en: [stovepipe, ductwork]
    streamId: bulky
    steps:
      - it: Scuoti via la fuliggine.
        en: Shake out the soot.
    homePickup: true
    basis:
      principle: wood-metal-object
