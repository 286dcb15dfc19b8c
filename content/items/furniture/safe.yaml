name:
  it: Cassaforte
  en: Safe
synonyms:
  it: [armadio blindato]
  en: [strongbox]
keywords:
  it: [cassetta di sicurezza]
  en: [cash box]
frequency: 1
cases:
  - when:
      it: A chiave o meccanica
      en: Key or mechanical lock
    qualifiers: [manual]
    streamId: bulky
    steps:
      - it: Svuotala e lasciala sbloccata.
        en: Empty it and leave it unlocked.
    homePickup: true
    basis:
      principle: wood-metal-object
  - when:
      it: Con serratura elettronica
      en: With an electronic lock
    qualifiers: [electric]
    streamId: electricals
    steps:
      - it: Svuotala e lasciala sbloccata.
        en: Empty it and leave it unlocked.
      - remove-batteries
    basis:
      principle: electrical
