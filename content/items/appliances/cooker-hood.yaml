name:
  it: Cappa della cucina
  en: Cooker hood
synonyms:
  it: [cappa aspirante]
  en: [extractor hood, range hood]
keywords:
  it: [cappa, aspiratore del bagno]
  en: [extractor fan, exhaust fan]
frequency: 1
cases:
  - streamId: electricals
    steps:
      - mains-off
      - it: Togli i filtri unti.
        en: Take out the greasy filters.
      - appliance-take-back
    homePickup: true
    basis:
      principle: electrical
