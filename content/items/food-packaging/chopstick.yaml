name:
  it: Bacchette per il cibo
  en: Chopsticks
synonyms:
  it: [bacchette cinesi, bacchette del sushi]
  en: [disposable chopsticks]
keywords:
  it: [bacchette]
  en: []
frequency: 2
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
      source: biorepack
