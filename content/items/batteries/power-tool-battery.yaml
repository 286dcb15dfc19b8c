name:
  it: Batteria per utensili
  en: Power tool battery
synonyms:
  it: [batteria del trapano, batteria dell'avvitatore]
  en: [drill battery, battery pack]
keywords:
  it: [pacco batteria, batteria dell'aspirapolvere]
  en: [cordless tool battery, vacuum battery]
frequency: 1
cases:
  - when:
      it: Integra
      en: Undamaged
    qualifiers: [intact]
    streamId: batteries
    steps: [tape-terminals]
    basis:
      source: cdcnpa
  - when:
      it: Gonfia o danneggiata
      en: Swollen or damaged
    qualifiers: [broken]
    keywords:
      it: [batteria del trapano gonfia]
      en: [swollen drill battery]
    streamId: ask-ama
    steps: [do-not-charge, battery-emergency]
    basis:
      principle: no-known-route
warnings: [lithium-fire]
