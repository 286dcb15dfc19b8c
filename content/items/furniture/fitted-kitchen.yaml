name:
  it: Cucina componibile
  en: Kitchen units
synonyms:
  it: [cucina, mobili della cucina, pensile]
  en: [fitted kitchen, kitchen cabinet]
keywords:
  it: [sottolavello, anta, sportello]
  en: [cupboard door, kitchen island]
frequency: 1
cases:
  - streamId: bulky
    steps:
      - it: Togli gli elettrodomestici da incasso.
        en: Take out the built-in appliances.
      - it: I mobili non devono essere bagnati, ammuffiti o infestati.
        en: The units must not be wet, mouldy or infested.
    homePickup: true
    basis:
      source: bulky-day-2017
parts:
  - name:
      it: Elettrodomestici
      en: Appliances
    streamId: electricals
    basis:
      principle: electrical
