name:
  it: Vasetto da vivaio
  en: Nursery pot
synonyms:
  it: [vaschetta delle piantine]
  en: [seedling tray, plant tray]
keywords:
  it: [plateau per piantine, contenitore alveolare]
  en: [cell pack]
frequency: 2
cases:
  - when:
      it: Imballaggio della piantina
      en: Packaging for a seedling
    streamId: plastic-metal
    steps: [shake-off-soil]
    basis:
      principle: plastic-packaging
  - when:
      it: Comprato vuoto
      en: Bought empty
    keywords:
      it: [semenzaio]
      en: [propagator tray]
    streamId: residual
    steps: [shake-off-soil]
    basis:
      principle: plastic-object
