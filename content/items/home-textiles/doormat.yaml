name:
  it: Zerbino
  en: Doormat
synonyms:
  it: [tappetino d'ingresso]
  en: [door mat, welcome mat]
keywords:
  it: [zerbino di cocco, stuoia]
  en: [coir mat]
frequency: 1
cases:
  - streamId: residual
    steps: [shake-off-soil]
    basis:
      principle: no-separate-collection
warnings: [not-clothes-bin, bulky-if-oversized]
