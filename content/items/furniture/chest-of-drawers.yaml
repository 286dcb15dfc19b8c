name:
  it: Cassettiera
  en: Chest of drawers
synonyms:
  it: [comò, cassettone]
  en: [dresser]
keywords:
  it: [settimino, cassetto, toeletta]
  en: [drawer, tallboy, dressing table]
frequency: 1
cases:
  - streamId: bulky
    steps: [empty-furniture, tape-doors]
    homePickup: true
    basis:
      source: centres-accept-2022
