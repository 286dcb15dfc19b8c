name:
  it: Cassetta della frutta
  en: Fruit crate
synonyms:
  it: [cassetta, cassetta del mercato]
  en: [crate, produce crate]
keywords:
  it: [cassetta della verdura, cassetta ortofrutta]
  en: [vegetable crate]
frequency: 2
cases:
  - when:
      it: Di legno
      en: Wood
    qualifiers: [wood]
    keywords:
      it: [cassetta di legno, cassetta del vino]
      en: [wooden crate, clementine box, wine crate]
    streamId: bulky
    steps: [empty]
    basis:
      principle: wood-metal-object
  - when:
      it: Di plastica
      en: Plastic
    qualifiers: [plastic]
    keywords:
      it: [cassetta di plastica, cestello dell'acqua, cassa di plastica]
      en: [plastic crate, milk crate]
    streamId: plastic-metal
    steps:
      - empty
      - it: Se non entra nel contenitore, portala a un centro di raccolta.
        en: If it does not fit the bin, take it to a collection centre.
    basis:
      principle: plastic-packaging
  - when:
      it: Di cartone
      en: Cardboard
    qualifiers: [paper]
    keywords:
      it: [cassetta di cartone, plateau di cartone]
      en: [banana box]
    streamId: paper
    steps: [empty-flatten-box]
    basis:
      source: paper-campaign-2024
