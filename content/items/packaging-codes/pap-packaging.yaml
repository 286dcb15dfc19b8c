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
  - when:
      it: Plastificato, bagnato o sporco
      en: Coated, wet or otherwise soiled
    qualifiers: [dirty, coated]
    streamId: residual
    steps:
      - it: Separalo dal cartone pulito.
        en: Keep it apart from clean cardboard.
      - it: Se è cartone per alimenti sporco di cibo, va nell'organico.
        en: Food card soiled by food is organic waste.
    basis:
      principle: unrecyclable-paper
