name:
  it: Bucce di cipolla e aglio
  en: Onion and garlic skins
synonyms:
  it: [cipolla, aglio]
  en: [onion, garlic]
keywords:
  it: [porri, scalogno]
  en: [leek, shallot]
frequency: 3
cases:
  - streamId: organic
    steps: [remove-stickers-ties]
    basis:
      source: ama-organic
