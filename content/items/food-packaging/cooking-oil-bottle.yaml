name:
  it: Bottiglia dell'olio
  en: Cooking oil bottle
synonyms:
  it: [bottiglia dell'olio extravergine]
  en: [olive oil bottle]
frequency: 2
cases:
  - when:
      it: Di vetro
      en: Glass
    qualifiers: [glass]
    streamId: glass
    steps:
      - it: Falla sgocciolare e togli il tappo.
        en: Let it drain and take off the cap.
      - oil-goes-apart
    basis:
      source: glass-campaign-2023
  - when:
      it: Di plastica
      en: Plastic
    qualifiers: [plastic]
    streamId: plastic-metal
    steps: [drain, oil-goes-apart]
    basis:
      source: ama-packaging
parts: [metal-lid]
