name:
  it: Plastica con metallo C/… (90–92)
  en: C/… plastic with metal (90–92)
synonyms:
  it: [accoppiato plastica-alluminio]
  en: [plastic-metal composite]
frequency: 1
cases:
  - streamId: plastic-metal
    steps:
      - empty
      - it: "Non separare gli strati: plastica e metallo si raccolgono insieme."
        en: "Leave the layers: plastic and metal are collected together."
    basis:
      principle: plastic-packaging
