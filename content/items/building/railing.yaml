name:
  it: Ringhiera
  en: Railing
synonyms:
  it: [inferriata, cancello]
  en: [metal gate, window bars]
keywords:
  it: [grata, corrimano, putrella, tondino, profilati]
  en: [handrail, banister, rebar, steel beam, metal studs]
frequency: 1
cases:
  - streamId: bulky
    steps: [take-apart]
    homePickup: true
    basis:
      principle: wood-metal-object
