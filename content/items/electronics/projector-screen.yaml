name:
  it: Telo per proiettore
  en: Projector screen
synonyms:
  it: [schermo di proiezione]
  en: [projection screen]
frequency: 1
cases:
  - when:
      it: Manuale
      en: Manual
    qualifiers: [manual]
    streamId: bulky
    steps: [roll-up-tie]
    basis:
      principle: bulky-object
  - when:
      it: Motorizzato
      en: Motorised
    qualifiers: [electric]
    streamId: electricals
    steps: [roll-up-tie]
    basis:
      principle: electrical
