name:
  it: Cannello a gas
  en: Blowtorch
synonyms:
  it: [fiamma ossidrica]
  en: [propane torch]
keywords:
  it: [lampada per saldare]
  en: [welding torch]
frequency: 1
cases:
  - when:
      it: Con gas o cartuccia
      en: With gas or cartridge
    qualifiers: [full]
    streamId: ask-ama
    steps:
      - it: Chiudi bene la valvola.
        en: Close the valve tightly.
      - never-pierce
    basis:
      principle: no-known-route
  - when:
      it: Solo il bruciatore
      en: Burner head only
    streamId: bulky
    steps: [cool]
    basis:
      principle: wood-metal-object
