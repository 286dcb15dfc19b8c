name:
  it: Sedia a rotelle
  en: Wheelchair
synonyms:
  it: [carrozzella, carrozzina per disabili]
  en: [wheel chair]
frequency: 1
cases:
  - when:
      it: Manuale
      en: Manual
    qualifiers: [manual]
    streamId: bulky
    steps: [return-if-on-loan, donate]
    homePickup: true
    basis:
      principle: bulky-object
  - when:
      it: Elettrica
      en: Electric
    qualifiers: [electric]
    keywords:
      it: [scooter per disabili]
      en: [mobility scooter, power chair]
    streamId: electricals
    steps:
      - return-if-on-loan
      - it: Chiedi ad AMA (800 867 035) come consegnare la batteria.
        en: Ask AMA (800 867 035) how to hand in the battery.
    homePickup: true
    basis:
      principle: electrical
