name:
  it: Foglie di tè
  en: Tea leaves
synonyms:
  it: [tè, tisana]
  en: [tea, loose-leaf tea]
keywords:
  it: [camomilla, infuso, mate]
  en: [herbal tea, chamomile]
frequency: 3
cases:
  - streamId: organic
    steps: [cool-and-squeeze]
    basis:
      principle: kitchen-scraps
