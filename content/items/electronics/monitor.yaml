name:
  it: Monitor
  en: Monitor
synonyms:
  it: [schermo del computer]
  en: [computer screen]
keywords:
  it: [schermo, display, monitor LCD]
  en: [display, LCD monitor, CRT monitor, computer monitor]
frequency: 1
cases:
  - streamId: electricals
    steps: [keep-screen-intact, appliance-take-back]
    homePickup: true
    basis:
      source: riciclacasa-2021
