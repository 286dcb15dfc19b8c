name:
  it: Casetta per bambini
  en: Playhouse
synonyms:
  it: [cucina giocattolo, casa delle bambole]
  en: [play kitchen, dollhouse]
keywords:
  it: [tenda per bambini, sabbiera, passeggino delle bambole]
  en: [Wendy house, play tent, sandpit, sandbox]
frequency: 1
cases:
  - streamId: bulky
    steps: [take-apart, check-no-battery]
    basis:
      principle: bulky-object
