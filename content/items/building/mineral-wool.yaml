name:
  it: Lana di roccia
  en: Mineral wool
synonyms:
  it: [lana di vetro, lana minerale]
  en: [fibreglass insulation, rock wool]
keywords:
  it: [isolante, fibra di vetro, coibentazione]
  en: [insulation, glass wool, fiberglass]
frequency: 1
cases:
  - streamId: ask-ama
    steps:
      - bag-against-dust
      - it: Maneggiala con guanti e mascherina.
        en: Handle it with gloves and a mask.
    basis:
      principle: no-known-route
