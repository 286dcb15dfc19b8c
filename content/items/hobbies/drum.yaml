name:
  it: Batteria musicale
  en: Drum kit
synonyms:
  it: [tamburo, percussioni]
  en: [drums, percussion]
keywords:
  it: [bonghi, tamburello, grancassa]
  en: [bongos, cymbals, tambourine]
frequency: 1
cases:
  - when:
      it: Acustica
      en: Acoustic
    streamId: bulky
    steps: [take-apart]
    basis:
      principle: bulky-object
  - when:
      it: A corrente o a batteria
      en: Mains or battery powered
    qualifiers: [electric]
    streamId: electricals
    steps: [take-apart]
    basis:
      principle: electrical
