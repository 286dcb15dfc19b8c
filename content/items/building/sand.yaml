name:
  it: Sabbia
  en: Sand
synonyms:
  it: [rena, sabbia da costruzione]
  en: [building sand]
keywords:
  it: [sabbia per giochi]
  en: [play sand, sandbag]
frequency: 1
cases:
  - when:
      it: A secchi o sacchi
      en: Buckets or sacks of it
    qualifiers: [large]
    streamId: rubble
    steps: [sturdy-sacks]
    basis:
      principle: rubble
  - when:
      it: Qualche manciata
      en: A few handfuls
    qualifiers: [small]
    streamId: residual
    steps: [bag-against-dust]
    basis:
      principle: no-separate-collection
