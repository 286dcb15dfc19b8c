name:
  it: Biliardino
  en: Table football
synonyms:
  it: [calcio balilla, tavolo da ping pong]
  en: [foosball table, table tennis table]
keywords:
  it: [biliardo]
  en: [pool table, billiard table, ping pong table]
frequency: 1
cases:
  - streamId: bulky
    steps: [take-apart]
    homePickup: true
    basis:
      principle: bulky-object
