name:
  it: Pacchetto dei fazzoletti
  en: Tissue packet
synonyms:
  it: [confezione dei fazzoletti]
  en: [tissue pack]
frequency: 3
cases:
  - when:
      it: Di plastica
      en: Plastic
    qualifiers: [plastic]
    keywords:
      it: [confezione della carta igienica, confezione delle salviette]
      en: [toilet paper wrapper, wipes packet]
    streamId: plastic-metal
    steps: [empty]
    basis:
      principle: plastic-packaging
  - when:
      it: Scatola di cartoncino
      en: Card box
    keywords:
      it: [scatola dei fazzoletti]
      en: [tissue box, Kleenex box]
    streamId: paper
    steps: [remove-tape, flatten]
    basis:
      source: paginebianche-guide
