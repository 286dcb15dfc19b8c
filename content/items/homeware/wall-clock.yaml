name:
  it: Orologio da parete
  en: Clock
synonyms:
  it: [orologio da muro, orologio da tavolo]
  en: [wall clock, mantel clock]
frequency: 1
cases:
  - when:
      it: A pile o con la spina
      en: Battery or mains powered
    qualifiers: [electric]
    streamId: electricals
    steps: [remove-batteries, small-device-take-back]
    basis:
      principle: electrical
  - when:
      it: A carica, senza pile
      en: Wind-up, with no battery
    qualifiers: [manual]
    keywords:
      it: [orologio a pendolo, orologio a cucù]
      en: [grandfather clock, cuckoo clock]
    streamId: bulky
    steps:
      - it: Blocca pendolo e pesi.
        en: Secure the pendulum and weights.
    basis:
      principle: wood-metal-object
parts: [batteries]
