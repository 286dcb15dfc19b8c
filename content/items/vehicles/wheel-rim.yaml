name:
  it: Cerchione
  en: Wheel rim
synonyms:
  it: [cerchio in lega]
  en: [alloy wheel]
keywords:
  it: [cerchi in ferro]
  en: [rims, steel wheel]
frequency: 1
cases:
  - streamId: bulky
    steps:
      - it: Fai togliere lo pneumatico dal gommista.
        en: Have a fitter take the tyre off.
    basis:
      principle: wood-metal-object
