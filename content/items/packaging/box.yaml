name:
  it: Scatola
  en: Box
synonyms:
  it: [scatolina, cofanetto]
  en: [small box]
frequency: 3
cases:
  - when:
      it: Di cartone
      en: Cardboard
    qualifiers: [paper]
    streamId: paper
    steps: [empty-flatten-box]
    basis:
      source: paper-campaign-2024
  - when:
      it: Confezione di plastica
      en: Plastic packaging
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
  - when:
      it: Di legno
      en: Wood
    qualifiers: [wood]
    streamId: bulky
    steps: [empty]
    basis:
      principle: wood-metal-object
