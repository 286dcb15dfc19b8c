name:
  it: Poltrona o letto motorizzato
  en: Motorised chair or bed
synonyms:
  it: [poltrona elettrica, letto elettrico, divano elettrico]
  en: [electric recliner, electric bed, electric sofa]
keywords:
  it: [poltrona motorizzata, rete del letto elettrica, scrivania elettrica, divano motorizzato, poltrona massaggiante, poltrona alzapersona, letto motorizzato, rete motorizzata]
  en: [electric armchair, electric desk, power reclining sofa, massage chair, lift chair, adjustable bed, motorised bed base]
frequency: 1
cases:
  - streamId: electricals
    steps: [unplug-wind-cable, fold-tie-shut]
    homePickup: true
    basis:
      principle: electrical
