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
    steps:
      - it: Non caricarla e tienila lontana dal calore.
        en: Do not charge it; keep it away from heat.
      - it: Se fuma o scotta, allontanati e chiama il 112.
        en: If it smokes or gets hot, move away and call 112.
    basis:
      principle: no-known-route
warnings: [lithium-fire]
