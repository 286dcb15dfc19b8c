name:
  it: Incarto del cioccolato
  en: Chocolate wrapper
synonyms:
  it: [carta dei cioccolatini, involucro della tavoletta]
  en: [chocolate bar wrapper]
keywords:
  it: []
  en: [candy bar wrapper]
frequency: 3
cases:
  - streamId: plastic-metal
    steps: [shake-out-crumbs, plastic-or-aluminium]
    basis:
      principle: plastic-packaging
parts:
  - name:
      it: Fascetta di carta
      en: Paper sleeve
    streamId: paper
    basis:
      principle: clean-paper
