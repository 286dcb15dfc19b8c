name:
  it: Triciclo
  en: Tricycle
synonyms:
  it: [cavalcabile, bici senza pedali]
  en: [ride-on toy, balance bike]
keywords:
  it: [macchina a pedali, go-kart]
  en: [pedal car, toy wagon, trike]
frequency: 1
cases:
  - when:
      it: A spinta o a pedali
      en: Push or pedal
    qualifiers: [manual]
    streamId: bulky
    steps: [donate]
    basis:
      principle: bulky-object
  - when:
      it: A corrente o a batteria
      en: Mains or battery powered
    qualifiers: [electric]
    keywords:
      it: [auto elettrica per bambini]
      en: [Power Wheels]
    streamId: electricals
    steps:
      - detach-battery-pack
      - it: Se la batteria è al piombo, trattala come quella di un'auto.
        en: If the battery is lead-acid, treat it like a car battery.
    basis:
      principle: electrical
