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
  - streamId: batteries
    steps: [tape-terminals]
    basis:
      source: cdcnpa
warnings: [lithium-fire]
