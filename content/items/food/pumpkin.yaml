name:
  it: Zucca
  en: Pumpkin
synonyms:
  it: [scorza di zucca]
  en: [squash]
keywords:
  it: [semi di zucca, zucca di Halloween]
  en: [gourd, jack-o'-lantern, pumpkin seeds]
frequency: 2
cases:
  - streamId: organic
    steps:
      - cut-large-scraps
      - it: Se era decorata, togli candele, luci e parti dipinte.
        en: If it was decorated, remove candles, lights and painted parts.
    basis:
      source: ama-organic
