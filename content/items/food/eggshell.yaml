name:
  it: Gusci d'uovo
  en: Eggshells
synonyms:
  it: [bucce delle uova]
  en: [egg shells]
keywords:
  it: [cocce delle uova]
  en: []
frequency: 3
cases:
  - streamId: organic
    steps:
      - it: "Schiacciali: non serve lavarli."
        en: Crush them. There is no need to wash them.
    basis:
      source: ama-organic
