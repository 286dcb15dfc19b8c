name:
  it: Amaca
  en: Hammock
synonyms:
  it: [poltrona sospesa]
  en: [hanging chair]
frequency: 1
cases:
  - when:
      it: Solo il telo
      en: Fabric only
    qualifiers: [fabric]
    streamId: clothes
    steps:
      - clean-dry-bag
      - it: Togli ganci e stecche.
        en: Take off hooks and spreader bars.
    basis:
      principle: textiles
  - when:
      it: Con la struttura
      en: With its frame
    qualifiers: [wood, metal, large]
    streamId: bulky
    steps: [dismantle-furniture]
    homePickup: true
    basis:
      principle: bulky-object
