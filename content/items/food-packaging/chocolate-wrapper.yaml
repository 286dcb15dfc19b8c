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
  - when:
      it: Di plastica
      en: Plastic
    qualifiers: [plastic]
    streamId: plastic-metal
    steps: [shake-out-crumbs]
    basis:
      principle: plastic-packaging
  - when:
      it: Di alluminio
      en: Aluminium
    qualifiers: [metal]
    keywords:
      it: [stagnola del cioccolato]
      en: [chocolate foil]
    streamId: plastic-metal
    steps:
      - it: Appallottola insieme i pezzi piccoli.
        en: Scrunch small pieces into one ball.
    basis:
      source: ama-packaging
parts:
  - name:
      it: Fascetta di carta
      en: Paper sleeve
    streamId: paper
    basis:
      principle: clean-paper
