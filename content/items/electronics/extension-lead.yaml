name:
  it: Prolunga elettrica
  en: Extension lead
synonyms:
  it: [ciabatta elettrica, multipresa, prolunga]
  en: [extension cord, power strip]
keywords:
  it: [presa multipla, avvolgicavo, adattatore, riduttore Schuko, tripla, temporizzatore]
  en: [power bar, surge protector, cable reel, travel adapter, plug-in timer]
frequency: 1
cases:
  - streamId: electricals
    steps: [coil-cable, small-device-take-back]
    basis:
      principle: electrical
