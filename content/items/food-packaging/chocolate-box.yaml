name:
  it: Scatola di cioccolatini
  en: Chocolate box
synonyms:
  it: [confezione di praline]
  en: [candy box]
frequency: 2
cases:
  - when:
      it: Di carta pulita
      en: Clean paper
    qualifiers: [paper]
    streamId: paper
    steps:
      - it: Togli il vassoietto e appiattisci.
        en: Take out the tray and flatten it.
    basis:
      source: paginebianche-guide
  - when:
      it: Di plastica
      en: Plastic
    qualifiers: [plastic]
    streamId: plastic-metal
    steps: [empty]
    basis:
      principle: plastic-packaging
  - when:
      it: Di metallo
      en: Metal
    qualifiers: [metal]
    streamId: plastic-metal
    steps: [empty]
    basis:
      source: christmas-tips-2012
parts:
  - name:
      it: Vassoietto di plastica
      en: Plastic insert
    streamId: plastic-metal
    basis:
      principle: plastic-packaging
