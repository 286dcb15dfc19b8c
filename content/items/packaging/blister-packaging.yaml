name:
  it: Confezione di plastica rigida
  en: Rigid plastic packaging
synonyms:
  it: [blister di plastica, guscio di plastica trasparente]
  en: [blister packaging, moulded plastic insert]
keywords:
  it: [imballaggio di plastica, blister dei giocattoli, confezione termoformata]
  en: [plastic packaging, battery packaging]
frequency: 2
cases:
  - streamId: plastic-metal
    steps:
      - it: Separa la plastica dal cartoncino.
        en: Separate the plastic from the card.
    basis:
      principle: plastic-packaging
parts:
  - name:
      it: Cartoncino
      en: Backing card
    streamId: paper
    basis:
      source: paginebianche-guide
