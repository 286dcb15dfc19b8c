name:
  it: Macchina per la pasta a manovella
  en: Hand-cranked pasta machine
synonyms:
  it: [tirapasta, sfogliatrice]
  en: [pasta roller]
keywords:
  it: [Nonna Papera, Imperia]
  en: []
frequency: 1
cases:
  - when:
      it: A manovella
      en: Hand-cranked
    qualifiers: [manual]
    streamId: bulky
    steps: [donate]
    basis:
      principle: wood-metal-object
  - when:
      it: Con motore
      en: With a motor
    qualifiers: [electric]
    streamId: electricals
    steps: [remove-food]
    basis:
      principle: electrical
