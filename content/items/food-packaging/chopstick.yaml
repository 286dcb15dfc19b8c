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
  - streamId: residual
    steps: [snap-points]
    basis:
      principle: no-separate-collection
warnings: [compostable-is-organic]
