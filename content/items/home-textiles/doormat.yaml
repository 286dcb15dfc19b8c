name:
  it: Zerbino
  en: Doormat
synonyms:
  it: [tappetino d'ingresso]
  en: [door mat, welcome mat]
keywords:
  it: [zerbino di cocco]
  en: [coir mat]
frequency: 1
cases:
  - when:
      it: Entra in un sacco
      en: Fits a bin bag
    qualifiers: [small]
    streamId: residual
    steps:
      - it: Scuoti via la terra.
        en: Shake out the dirt.
    basis:
      principle: no-separate-collection
  - when:
      it: Non entra in un sacco
      en: Too big for a bin bag
    qualifiers: [large]
    streamId: bulky
    steps: [roll-and-tie]
    basis:
      principle: bulky-object
warnings: [not-clothes-bin]
