name:
  it: Cannuccia
  en: Drinking straw
synonyms:
  it: [cannuccia per bibite]
  en: [straw]
frequency: 2
cases:
  - when:
      it: Di plastica o riutilizzabile
      en: Plastic or reusable
    qualifiers: [plastic, metal, rubber, glass]
    keywords:
      it: [cannuccia di plastica]
      en: [plastic straw]
    streamId: residual
    steps:
      - it: Separa dal bicchiere.
        en: Take it out of the cup.
    basis:
      principle: no-separate-collection
  - when:
      it: Di carta, usata
      en: Paper, used
    qualifiers: [paper]
    keywords:
      it: [cannuccia di carta]
      en: [paper straw]
    streamId: organic
    steps: [drain]
    basis:
      principle: food-soiled-paper
  - when:
      it: Con marchio compostabile
      en: Certified compostable
    qualifiers: [compostable]
    streamId: organic
    steps: [check-compostable-mark]
    basis:
      principle: certified-compostable
