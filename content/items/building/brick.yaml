name:
  it: Mattone
  en: Brick
synonyms:
  it: [laterizi, forati]
  en: [breeze block]
keywords:
  it: [foratini, blocchetti di tufo, tavelle, mattoni refrattari, vetrocemento, blocco di cemento]
  en: [cinder block, concrete block, firebrick, glass block]
frequency: 1
cases:
  - streamId: rubble
    steps: [sturdy-sacks]
    basis:
      principle: rubble
