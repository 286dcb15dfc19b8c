name:
  it: Bucce di patata
  en: Potato peelings
synonyms:
  it: [patate, patate germogliate]
  en: [potatoes, potato skins]
keywords:
  it: [tuberi, purè, patate fritte]
  en: [sweet potato, mash, french fries]
frequency: 3
cases:
  - streamId: organic
    steps: [drain]
    basis:
      source: ama-organic
