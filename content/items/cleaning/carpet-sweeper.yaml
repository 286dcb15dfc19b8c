name:
  it: Scopa meccanica
  en: Carpet sweeper
synonyms:
  it: [scopa a rullo]
  en: [manual sweeper]
frequency: 1
cases:
  - when:
      it: Senza batteria
      en: Without a battery
    qualifiers: [manual]
    streamId: bulky
    steps: [empty]
    basis:
      principle: bulky-object
  - when:
      it: A pile o a corrente
      en: Battery or mains powered
    qualifiers: [electric]
    streamId: electricals
    steps: [detach-battery-pack]
    basis:
      principle: electrical
