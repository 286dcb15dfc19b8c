name:
  it: Mensola
  en: Shelf
synonyms:
  it: [ripiano]
  en: [wall shelf]
keywords:
  it: [reggimensola, staffa TV]
  en: [shelves, shelf bracket, TV wall mount]
frequency: 1
cases:
  - when:
      it: In legno o metallo
      en: Wood or metal
    qualifiers: [wood, metal]
    streamId: bulky
    steps: [remove-nails-screws]
    basis:
      principle: wood-metal-object
  - when:
      it: In vetro
      en: Glass
    qualifiers: [glass, crystal]
    streamId: bulky
    steps: [protect-glass-panels, not-glass, check-centre]
    basis:
      principle: other-glass-ceramics
