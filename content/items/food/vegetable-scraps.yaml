name:
  it: Scarti di verdura
  en: Vegetable scraps
synonyms:
  it: [verdura, ortaggi]
  en: [vegetables, veg peelings]
keywords:
  it: [pomodori, zucchine, melanzane, peperoni, carote, cetrioli, finocchi, sedano, rape, ravanelli, asparagi, pelati, barbabietole]
  en: [veggies, tomatoes, courgette, zucchini, aubergine, eggplant, peppers, carrots, cucumber, celery, beetroot, asparagus]
frequency: 3
cases:
  - streamId: organic
    steps: [remove-stickers-ties]
    basis:
      source: ama-organic
