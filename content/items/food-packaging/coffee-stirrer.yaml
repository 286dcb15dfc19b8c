name:
  it: Paletta del caffè
  en: Coffee stirrer
synonyms:
  it: [palettina del caffè, mescolatore per bevande]
  en: [stir stick, drink stirrer]
keywords:
  it: [bastoncino del caffè, agitatore per cocktail]
  en: [swizzle stick]
frequency: 3
cases:
  - streamId: residual
    steps:
      - it: Separa dal bicchiere.
        en: Take it out of the cup.
    basis:
      principle: no-separate-collection
warnings: [compostable-is-organic]
