name:
  it: Macchina da cucire
  en: Sewing machine
synonyms:
  it: [tagliacuci]
  en: [overlocker]
keywords:
  it: [Singer, Necchi, ricamatrice]
  en: [serger, embroidery machine]
frequency: 1
cases:
  - when:
      it: Elettrica
      en: Electric
    qualifiers: [electric]
    streamId: electricals
    steps:
      - it: Togli l'ago e avvolgi il cavo.
        en: Remove the needle and wind up the cable.
      - donate
    basis:
      principle: electrical
  - when:
      it: A pedale o a manovella
      en: Treadle or hand crank
    qualifiers: [manual]
    keywords:
      it: [macchina da cucire a pedale]
      en: [treadle sewing machine]
    streamId: bulky
    steps:
      - it: Togli l'ago e blocca il pedale.
        en: Remove the needle and secure the treadle.
    homePickup: true
    basis:
      principle: bulky-object
