name:
  it: Stuzzicadenti
  en: Toothpick
synonyms:
  it: [stecchino, stecco per spiedini]
  en: [cocktail stick, wooden skewer]
keywords:
  it: [spiedino, bastoncini degli arrosticini]
  en: [skewer, kebab stick]
frequency: 3
cases:
  - when:
      it: Senza marchio compostabile
      en: No compostable mark
    streamId: residual
    steps: [snap-points]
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
