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
  - when:
      it: Integra
      en: Undamaged
    qualifiers: [intact]
    streamId: batteries
    steps: [tape-terminals]
    basis:
      source: cdcnpa
  - when:
      it: Gonfia o danneggiata
      en: Swollen or damaged
    qualifiers: [broken]
    keywords:
      it: [batteria del portatile gonfia]
      en: [swollen laptop battery]
    streamId: ask-ama
    steps: [do-not-charge, battery-emergency]
    basis:
      principle: no-known-route
warnings: [lithium-fire]
