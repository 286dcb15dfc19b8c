name:
  it: Batteria al litio
  en: Lithium battery
synonyms:
  it: [pila al litio, batteria agli ioni di litio]
  en: [lithium-ion battery, Li-ion battery]
keywords:
  it: [LiPo, "18650", batteria della fotocamera, batteria del drone]
  en: [LiPo, "18650", camera battery, drone battery]
frequency: 2
cases:
  - when:
      it: Integra
      en: Undamaged
    qualifiers: [intact]
    streamId: batteries
    steps: [tape-terminals]
    basis:
      principle: batteries
  - when:
      it: Gonfia o danneggiata
      en: Swollen or damaged
    qualifiers: [broken]
    keywords:
      it: [batteria gonfia]
      en: [swollen battery]
    streamId: ask-ama
    steps: [do-not-charge, battery-emergency]
    basis:
      principle: no-known-route
warnings: [lithium-fire]
