name:
  it: Stufa a pellet
  en: Pellet stove
synonyms:
  it: [termostufa]
  en: [pellet burner]
frequency: 1
cases:
  - streamId: electricals
    steps:
      - it: Togli pellet e cenere fredda.
        en: Remove pellets and cold ash.
      - it: Falla scollegare da un tecnico.
        en: Have a technician disconnect it.
      - appliance-take-back
    homePickup: true
    basis:
      principle: electrical
