name:
  it: Portapacchi
  en: Roof rack
synonyms:
  it: [box da tetto, portabici, bauletto]
  en: [roof box, bike rack, top box]
keywords:
  it: [barre portatutto, portasci, gancio traino]
  en: [roof bars, ski rack, tow bar]
frequency: 1
cases:
  - streamId: bulky
    steps: [take-apart]
    basis:
      principle: bulky-object
