name:
  it: PAP 20–22 (carta e cartone)
  en: PAP paper and card (20–22)
synonyms:
  it: [imballaggio cellulosico]
  en: [fibreboard packaging]
frequency: 1
cases:
  - when:
      it: Pulito
      en: Clean
    qualifiers: [clean]
    streamId: paper
    steps: [remove-tape, flatten]
    basis:
      principle: clean-paper
  - when:
      it: Per alimenti, sporco di cibo
      en: Food packaging, soiled by food
    streamId: organic
    steps: [remove-tape]
    basis:
      principle: food-soiled-paper
