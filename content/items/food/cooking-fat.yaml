name:
  it: Grasso di cottura
  en: Cooking fat
synonyms:
  it: [grassi alimentari, unto della padella]
  en: [cooking grease, dripping]
keywords:
  it: [grasso animale, fondo di cottura]
  en: [fat, bacon grease, kitchen grease]
frequency: 2
cases:
  - when:
      it: Poco o solido
      en: A little, or solid
    qualifiers: [small]
    streamId: organic
    steps:
      - cool
      - it: Raccoglilo con carta da cucina.
        en: Wipe it up with kitchen paper.
    basis:
      principle: kitchen-scraps
  - when:
      it: Molto e liquido
      en: A lot, and liquid
    qualifiers: [large]
    streamId: oil
    steps: [bottle-cold-oil]
    basis:
      principle: used-oil
warnings: [never-drain]
