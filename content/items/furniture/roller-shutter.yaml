name:
  it: Tapparella
  en: Roller shutter
synonyms:
  it: [serranda, avvolgibile]
  en: [rolling shutter]
keywords:
  it: [saracinesca, cassonetto della tapparella]
  en: []
frequency: 1
cases:
  - streamId: bulky
    steps: [roll-up-tie]
    homePickup: true
    basis:
      principle: bulky-object
parts:
  - name:
      it: Motore, se presente
      en: Motor, if any
    streamId: electricals
    basis:
      principle: electrical
