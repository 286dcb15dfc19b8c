name:
  it: Tubo idraulico
  en: Pipe
synonyms:
  it: [tubo, tubatura, tubo di scarico]
  en: [plumbing pipe, drainpipe]
frequency: 1
cases:
  - when:
      it: Di plastica, lungo
      en: Plastic, long
    qualifiers: [plastic]
    keywords:
      it: [tubo in PVC, corrugato, canalina]
      en: [PVC pipe, conduit, PEX]
    streamId: bulky
    steps: [tie-in-bundles]
    basis:
      principle: hard-plastic-object
  - when:
      it: Di metallo
      en: Metal
    qualifiers: [metal]
    keywords:
      it: [tubo di rame, tubo di piombo]
      en: [copper pipe, lead pipe]
    streamId: bulky
    steps: [tie-in-bundles]
    homePickup: true
    basis:
      principle: wood-metal-object
  - when:
      it: Piccoli pezzi di plastica
      en: Small plastic pieces
    qualifiers: [small]
    keywords:
      it: [sifone del lavandino]
      en: [sink trap]
    streamId: residual
    steps: [drain-water]
    basis:
      principle: plastic-object
  - when:
      it: Può contenere amianto
      en: May contain asbestos
    keywords:
      it: [tubo in fibrocemento, tubo in eternit, tubo in amianto]
      en: [asbestos pipe]
    streamId: ask-ama
    steps: [asbestos-do-not-touch, asbestos-specialist]
    basis:
      principle: asbestos
