name:
  it: Maglione
  en: Jumper
synonyms:
  it: [pullover, golf di lana]
  en: [sweater, pullover]
keywords:
  it: [cardigan, felpa, golfino, dolcevita, maglia di lana]
  en: [cardigan, sweatshirt, hoodie, fleece, knitwear]
frequency: 2
cases:
  - streamId: clothes
    steps: [clean-dry-bag]
    basis:
      source: weekend-march-2026
