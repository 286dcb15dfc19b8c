name:
  it: Materasso
  en: Mattress
synonyms:
  it: [materasso a molle, materasso in memory]
  en: [spring mattress, memory foam mattress]
keywords:
  it: [materasso in lattice, materasso di lana, materasso matrimoniale, futon, topper, materazzo]
  en: [latex mattress, futon, mattress topper]
frequency: 1
cases:
  - streamId: bulky
    steps:
      - it: Tienilo all'asciutto fino alla consegna.
        en: Keep it dry until you hand it over.
      - it: Se si piega, arrotolalo e legalo.
        en: If it bends, roll it up and tie it.
    homePickup: true
    basis:
      source: centres-accept-2022
