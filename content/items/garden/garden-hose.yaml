name:
  it: Tubo per innaffiare
  en: Garden hose
synonyms:
  it: [tubo di gomma, canna dell'acqua]
  en: [hose, hosepipe]
keywords:
  it: [tubo da giardino, pompa per annaffiare, tubo per irrigazione]
  en: [soaker hose, drip line]
frequency: 1
cases:
  - when:
      it: Sta in un sacchetto
      en: Fits in a bin bag
    qualifiers: [small]
    streamId: residual
    steps: [roll-and-tie, drain-water]
    basis:
      principle: plastic-object
  - when:
      it: Non sta in un sacchetto
      en: Too big for a bag
    qualifiers: [large]
    keywords:
      it: [avvolgitubo]
      en: [hose reel]
    streamId: bulky
    steps: [roll-and-tie]
    basis:
      principle: bulky-object
warnings: [not-packaging]
