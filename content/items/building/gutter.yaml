name:
  it: Grondaia
  en: Gutter
synonyms:
  it: [pluviale, discendente]
  en: [downpipe, eavestrough]
keywords:
  it: [scossalina]
  en: [downspout, flashing]
frequency: 1
cases:
  - when:
      it: Di metallo
      en: Metal
    qualifiers: [metal]
    streamId: bulky
    steps: [tie-in-bundles]
    homePickup: true
    basis:
      principle: wood-metal-object
  - when:
      it: Di plastica
      en: Plastic
    qualifiers: [plastic]
    streamId: bulky
    steps: [tie-in-bundles]
    basis:
      principle: hard-plastic-object
  - when:
      it: Può contenere amianto
      en: May contain asbestos
    keywords:
      it: [grondaia in eternit, grondaia in amianto]
      en: [asbestos gutter]
    streamId: ask-ama
    steps: [asbestos-do-not-touch, asbestos-specialist]
    basis:
      principle: asbestos
