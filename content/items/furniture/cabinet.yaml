name:
  it: Armadietto
  en: Cabinet
synonyms:
  it: [stipetto, schedario]
  en: [cupboard, filing cabinet]
keywords:
  it: [portascope, armadio da balcone]
  en: [locker, storage unit]
frequency: 1
cases:
  - streamId: bulky
    steps: [empty-furniture, tape-doors]
    homePickup: true
    basis:
      source: centres-accept-2022
