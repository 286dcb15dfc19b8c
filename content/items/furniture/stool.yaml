name:
  it: Sgabello
  en: Stool
synonyms:
  it: [panchetto, sgabello da bar]
  en: [bar stool]
keywords:
  it: [scaletta sgabello]
  en: [step stool]
frequency: 1
cases:
  - streamId: bulky
    steps: [donate]
    homePickup: true
    basis:
      source: centres-accept-2022
