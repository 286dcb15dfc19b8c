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
  - when:
      it: Di plastica o legno
      en: Plastic or wood
    qualifiers: [plastic, wood]
    streamId: residual
    steps:
      - it: Separa dal bicchiere.
        en: Take it out of the cup.
    basis:
      principle: no-separate-collection
  - when:
      it: Con marchio compostabile
      en: Certified compostable
    qualifiers: [compostable]
    streamId: organic
    steps: [check-compostable-mark]
    basis:
      principle: certified-compostable
