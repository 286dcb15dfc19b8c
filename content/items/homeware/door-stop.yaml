name:
  it: Fermaporta
  en: Doorstop
synonyms:
  it: []
  en: [door wedge]
keywords:
  it: [paraspifferi, feltrini, paracolpi adesivo, gancio adesivo, ventosa]
  en: [draught excluder, felt pads, adhesive hook, suction cup]
frequency: 1
cases:
  - streamId: residual
    steps: [object-not-packaging]
    basis:
      principle: no-separate-collection
