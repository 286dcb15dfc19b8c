name:
  it: Laccetto chiudi sacchetto
  en: Twist tie
synonyms:
  it: [ferretto del pancarrè, chiudipacco]
  en: [bread tie, bread tag]
keywords:
  it: [laccetto, clip del pane]
  en: [bread clip, bag tie]
frequency: 2
cases:
  - streamId: residual
    steps: [detach-from-pack]
    basis:
      principle: no-separate-collection
