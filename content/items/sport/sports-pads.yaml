name:
  it: Protezioni sportive
  en: Sports pads
synonyms:
  it: [parastinchi, ginocchiere, guantoni]
  en: [shin guards, knee pads, boxing gloves]
keywords:
  it: [gomitiere, paradenti, paraschiena]
  en: [elbow pads, gumshield, baseball glove, hockey pads]
frequency: 1
cases:
  - streamId: residual
    steps: [donate]
    basis:
      principle: no-separate-collection
