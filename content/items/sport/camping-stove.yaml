name:
  it: Fornello da campeggio
  en: Camping stove
synonyms:
  it: [fornelletto a gas, lampada a gas]
  en: [camp stove, gas lantern]
frequency: 1
cases:
  - when:
      it: Con la cartuccia montata
      en: With a cartridge fitted
    qualifiers: [full]
    streamId: ask-ama
    steps:
      - it: Non staccare una cartuccia già forata.
        en: Do not detach a pierced cartridge.
      - never-pierce
    basis:
      principle: no-known-route
  - when:
      it: Senza cartuccia
      en: No cartridge
    qualifiers: [empty]
    streamId: bulky
    steps: [cool]
    basis:
      principle: wood-metal-object
