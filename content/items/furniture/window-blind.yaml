name:
  it: Veneziana
  en: Window blind
synonyms:
  it: [tenda veneziana, tenda a rullo]
  en: [blinds, Venetian blind, roller blind]
keywords:
  it: [tenda a lamelle, tenda plissé]
  en: [vertical blinds, window shade, mini blinds]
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
