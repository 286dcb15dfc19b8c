name:
  it: Busta regalo
  en: Gift bag
synonyms:
  it: [sacchetto regalo, scatola regalo]
  en: [gift box]
frequency: 2
cases:
  - when:
      it: Di sola carta
      en: Plain paper
    qualifiers: [paper]
    streamId: paper
    steps:
      - it: Togli manici di corda e fiocchi.
        en: Take off cord handles and bows.
    basis:
      principle: clean-paper
  - when:
      it: Di carta plastificata
      en: Laminated paper
    qualifiers: [coated]
    streamId: residual
    steps:
      - it: Se è integra, riusala.
        en: If it is intact, reuse it.
    basis:
      source: christmas-tips-2012
  - when:
      it: Di plastica
      en: Plastic
    qualifiers: [plastic]
    streamId: plastic-metal
    steps: [empty]
    basis:
      principle: plastic-packaging
