name:
  it: Catene da neve
  en: Snow chains
synonyms:
  it: [catene per auto]
  en: [tire chains]
frequency: 1
cases:
  - when:
      it: Di metallo
      en: Metal
    qualifiers: [metal]
    streamId: bulky
    steps:
      - it: Raccoglile nella loro custodia.
        en: Gather them in their case.
    basis:
      principle: wood-metal-object
  - when:
      it: Di tessuto
      en: Fabric
    qualifiers: [fabric]
    keywords:
      it: [calze da neve]
      en: [snow socks]
    streamId: residual
    steps: [fold-and-tie]
    basis:
      principle: no-separate-collection
