name:
  it: Reggetta
  en: Strapping band
synonyms:
  it: [reggia per pacchi]
  en: [packing strap, strapping]
keywords:
  it: [fascetta da imballaggio]
  en: [banding]
frequency: 1
cases:
  - when:
      it: Di plastica
      en: Plastic
    qualifiers: [plastic]
    streamId: plastic-metal
    steps: [roll-up-tightly]
    basis:
      principle: plastic-packaging
  - when:
      it: Di metallo
      en: Metal
    qualifiers: [metal]
    streamId: plastic-metal
    steps:
      - it: "Piegala con i guanti: i bordi tagliano."
        en: "Fold it with gloves on: the edges cut."
    basis:
      principle: steel-packaging
