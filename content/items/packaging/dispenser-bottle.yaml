name:
  it: Flacone
  en: Dispenser bottle
synonyms:
  it: [flacone di plastica, flaconcino]
  en: [plastic jug, HDPE bottle]
keywords:
  it: [erogatore, dispenser]
  en: [dispenser]
frequency: 3
cases:
  - when:
      it: Di plastica, vuoto
      en: Plastic, empty
    qualifiers: [plastic, empty]
    streamId: plastic-metal
    steps: [empty-rinse-squash]
    basis:
      principle: plastic-packaging
  - when:
      it: Di vetro, vuoto
      en: Glass, empty
    qualifiers: [glass]
    keywords:
      it: [boccetta]
      en: []
    streamId: glass
    steps: [empty-uncap]
    basis:
      principle: glass-packaging
  - when:
      it: Con residui pericolosi
      en: With hazardous product left
    qualifiers: [full]
    streamId: hazardous
    steps: [keep-closed]
    basis:
      principle: household-chemicals
  - when:
      it: Con residui di farmaci
      en: With medicine left
    streamId: medicines
    steps: [keep-closed]
    basis:
      principle: medicines
