name:
  it: Cartone
  en: Cardboard
synonyms:
  it: [cartone ondulato]
  en: [corrugated cardboard, paperboard]
keywords:
  it: [cartoncino]
  en: [carton]
frequency: 3
cases:
  - when:
      it: Pulito e asciutto
      en: Clean and dry
    qualifiers: [clean]
    streamId: paper
    steps: [flatten, remove-tape]
    basis:
      principle: clean-paper
  - when:
      it: Per alimenti, sporco di cibo
      en: Food card soiled by food
    streamId: organic
    steps: [tear-soiled-paper]
    basis:
      source: ama-organic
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
