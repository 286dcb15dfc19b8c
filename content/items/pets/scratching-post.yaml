name:
  it: Tiragraffi
  en: Scratching post
synonyms:
  it: [albero per gatti]
  en: [cat tree]
keywords:
  it: [graffiatoio]
  en: [cat scratcher]
frequency: 1
cases:
  - when:
      it: Di legno e corda
      en: Wood and rope
    qualifiers: [wood, large]
    streamId: bulky
    steps: [take-apart]
    basis:
      principle: bulky-object
  - when:
      it: Di cartone, pulito
      en: Cardboard, clean
    qualifiers: [paper]
    streamId: paper
    steps:
      - it: Togli peli e parti di altro materiale.
        en: Remove fur and any other materials.
    basis:
      principle: clean-paper
