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
  - streamId: residual
    steps: [snap-points]
    basis:
      principle: no-separate-collection
warnings: [compostable-is-organic]
