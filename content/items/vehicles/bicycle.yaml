name:
  it: Bicicletta
  en: Bicycle
synonyms:
  it: [bici, mountain bike]
  en: [bike, mountain bike]
keywords:
  it: [Graziella, BMX, bici da corsa, tandem]
  en: [BMX, pushbike, road bike, unicycle]
frequency: 1
cases:
  - when:
      it: Senza motore
      en: No motor
    qualifiers: [manual]
    streamId: bulky
    steps:
      - donate
      - it: In alcune raccolte del weekend la ritirano i volontari del riuso.
        en: Reuse volunteers take bicycles at some weekend collections.
    homePickup: true
    basis:
      source: weekend-january-2024
  - when:
      it: Elettrica
      en: Electric
    qualifiers: [electric]
    keywords:
      it: [e-bike, bici a pedalata assistita]
      en: [e-bike, pedelec]
    streamId: electricals
    steps:
      - detach-battery-pack
      - it: Per la batteria chiedi al rivenditore o ad AMA.
        en: Ask the dealer or AMA about the battery.
    homePickup: true
    basis:
      principle: electrical
