name:
  it: Flessometro
  en: Tape measure
synonyms:
  it: [metro, metro pieghevole, livella]
  en: [folding rule, spirit level]
keywords:
  it: [calibro, rotella metrica, filo a piombo]
  en: [calipers, plumb line]
frequency: 1
cases:
  - when:
      it: Sta in un sacchetto
      en: Fits in a bin bag
    qualifiers: [small]
    streamId: residual
    steps: [check-no-battery]
    basis:
      principle: no-separate-collection
  - when:
      it: Non sta in un sacchetto
      en: Too big for a bag
    qualifiers: [large]
    keywords:
      it: [staggia]
      en: [straight edge]
    streamId: bulky
    steps: [donate]
    basis:
      principle: wood-metal-object
  - when:
      it: A corrente o a batteria
      en: Mains or battery powered
    qualifiers: [electric]
    keywords:
      it: [metro laser, livella laser]
      en: [laser level, laser measure]
    streamId: electricals
    steps: [remove-batteries, small-device-take-back]
    basis:
      principle: electrical
