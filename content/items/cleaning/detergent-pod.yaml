name:
  it: Detersivo in capsule
  en: Detergent pods
synonyms:
  it: [pastiglie per lavastoviglie, capsule per lavatrice]
  en: [laundry pods, dishwasher tablets]
keywords:
  it: [tabs lavastoviglie, Finish]
  en: [Tide Pods, dishwasher detergent]
frequency: 2
cases:
  - when:
      it: Con prodotto dentro
      en: With product left
    qualifiers: [full]
    streamId: hazardous
    steps: [keep-closed, away-from-children-pets]
    basis:
      principle: household-chemicals
  - when:
      it: Vuoto, di plastica
      en: Empty, plastic
    qualifiers: [empty, plastic]
    streamId: plastic-metal
    steps: [only-if-empty]
    basis:
      principle: plastic-packaging
  - when:
      it: Scatola di cartone vuota
      en: Empty card box
    qualifiers: [empty, paper]
    streamId: paper
    steps: [flatten]
    basis:
      principle: clean-paper
