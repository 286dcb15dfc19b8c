name:
  it: Mobile del bagno
  en: Bathroom cabinet
synonyms:
  it: [sottolavabo, armadietto del bagno]
  en: [vanity unit, medicine cabinet]
keywords:
  it: [specchiera, colonna del bagno, arredo bagno]
  en: [bathroom vanity]
frequency: 1
cases:
  - streamId: bulky
    steps:
      - empty-furniture
      - it: Stacca lavabo e luci.
        en: Detach the basin and any lights.
    homePickup: true
    basis:
      source: centres-accept-2022
parts:
  - name:
      it: Luci
      en: Lights
    streamId: electricals
    basis:
      principle: electrical
