name:
  it: Portabicchieri di cartone
  en: Cardboard cup carrier
synonyms:
  it: [fascetta del bicchiere]
  en: [drink tray, coffee cup sleeve]
frequency: 1
cases:
  - streamId: paper
    steps: [flatten]
    basis:
      source: paginebianche-guide
