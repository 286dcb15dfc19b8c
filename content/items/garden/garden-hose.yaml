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
      it: Entra in un sacco
      en: Fits in a bin bag
    qualifiers: [small]
    streamId: residual
    steps: [roll-and-tie, drain-water]
    basis:
      principle: plastic-object
  - when:
      it: Non entra in un sacco
      en: Too big for a bin bag
    qualifiers: [large]
    keywords:
      it: [avvolgitubo]
      en: [hose reel]
    streamId: bulky
    steps: [roll-and-tie]
    basis:
      principle: bulky-object
warnings: [not-packaging]
