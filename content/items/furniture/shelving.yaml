name:
  it: Scaffale
  en: Shelving unit
synonyms:
  it: [scaffalatura, scaffalatura metallica]
  en: [shelving, metal shelving]
keywords:
  it: [portabottiglie, rastrelliera]
  en: [storage rack, wine rack]
frequency: 1
cases:
  - when:
      it: In metallo
      en: Metal
    qualifiers: [metal]
    streamId: bulky
    steps:
      - dismantle-furniture
      - it: Lega insieme montanti e ripiani.
        en: Tie the uprights and shelves together.
    homePickup: true
    basis:
      source: cerroncino-2023
  - when:
      it: In legno o plastica
      en: Wood or plastic
    qualifiers: [wood, plastic]
    streamId: bulky
    steps: [dismantle-furniture]
    homePickup: true
    basis:
      source: centres-accept-2022
