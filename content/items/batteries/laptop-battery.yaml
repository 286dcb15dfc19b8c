name:
  it: Batteria del portatile
  en: Laptop battery
synonyms:
  it: [batteria del computer, batteria del notebook]
  en: [computer battery]
keywords:
  it: [batteria del PC]
  en: [notebook battery]
frequency: 1
cases:
  - streamId: batteries
    steps: [tape-terminals]
    basis:
      source: cdcnpa
warnings: [lithium-fire]
