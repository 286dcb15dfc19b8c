name:
  it: Termometro da cucina
  en: Cooking thermometer
synonyms:
  it: [termometro da forno, sonda per arrosti]
  en: [meat thermometer, oven thermometer]
keywords:
  it: []
  en: [candy thermometer]
frequency: 1
cases:
  - when:
      it: Digitale
      en: Digital
    qualifiers: [electric]
    streamId: electricals
    steps: [remove-batteries, small-device-take-back]
    basis:
      principle: electrical
  - when:
      it: A lancetta, senza pila
      en: Dial, with no battery
    qualifiers: [manual]
    streamId: residual
    steps: [wrap-sharp]
    basis:
      principle: no-separate-collection
  - when:
      it: Con mercurio (liquido argenteo)
      en: With mercury (silver liquid)
    streamId: hazardous
    steps:
      - it: Chiudilo in un barattolo, senza romperlo.
        en: Seal it in a jar without breaking it.
    basis:
      source: centres-ecoo
