name:
  it: Insalata
  en: Salad leaves
synonyms:
  it: [lattuga, verdura a foglia]
  en: [lettuce, salad]
keywords:
  it: [cicoria, puntarelle, spinaci, rucola, rughetta, bieta, radicchio]
  en: [spinach, rocket, arugula, kale, chard, leafy greens]
frequency: 3
cases:
  - streamId: organic
    steps: [remove-packaging, drain]
    basis:
      source: ama-organic
