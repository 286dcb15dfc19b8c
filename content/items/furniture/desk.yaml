name:
  it: Scrivania
  en: Desk
synonyms:
  it: [scrittoio]
  en: [writing desk]
keywords:
  it: [secrétaire, banco di scuola, tavolo da disegno]
  en: [bureau, computer desk, drawing table]
frequency: 1
cases:
  - streamId: bulky
    steps: [empty-furniture, dismantle-furniture]
    homePickup: true
    basis:
      source: centres-accept-2022
