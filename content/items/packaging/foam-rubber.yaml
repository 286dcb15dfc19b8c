name:
  it: Gommapiuma
  en: Foam rubber
synonyms:
  it: [poliuretano espanso, imbottitura di spugna]
  en: [upholstery foam, polyurethane foam]
keywords:
  it: [gomma piuma]
  en: [foam, memory foam]
frequency: 1
cases:
  - when:
      it: Entra nel sacchetto
      en: Fits in a bin bag
    qualifiers: [small]
    streamId: residual
    steps: [roll-up-tightly]
    basis:
      principle: no-separate-collection
  - when:
      it: Non entra nel sacchetto
      en: Too big for a bag
    qualifiers: [large]
    streamId: bulky
    steps: [roll-up-tightly]
    basis:
      principle: bulky-object
