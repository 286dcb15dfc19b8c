name:
  it: Barattolo di plastica
  en: Plastic jar
synonyms:
  it: [vasetto di plastica]
  en: [plastic pot]
keywords:
  it: [barattolo del Nesquik, secchiello delle olive, barattolo delle proteine]
  en: [peanut butter jar, protein powder tub]
frequency: 3
cases:
  - streamId: plastic-metal
    steps: [empty-rinse-squash]
    basis:
      source: ama-packaging
