name:
  it: Scaffalatura metallica
  en: Metal shelving
synonyms:
  it: [scaffalatura]
  en: [shelving]
keywords:
  it: [rastrelliera, scaffale di metallo, espositore]
  en: [storage rack]
frequency: 1
cases:
  - streamId: bulky
    steps:
      - dismantle-furniture
      - it: Lega insieme montanti e ripiani.
        en: Tie the uprights and shelves together.
    homePickup: true
    basis:
      source: cerroncino-2023
