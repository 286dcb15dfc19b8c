name:
  it: Chiave
  en: Key
synonyms:
  it: [chiavi di casa, mazzo di chiavi]
  en: [house key, door key]
frequency: 1
cases:
  - when:
      it: Di solo metallo
      en: Plain metal
    qualifiers: [metal, manual]
    streamId: residual
    steps:
      - it: Togli le targhette con l'indirizzo.
        en: Remove any tag that shows your address.
      - many-pieces-to-centre
    basis:
      principle: no-separate-collection
  - when:
      it: Con telecomando o chip
      en: With a remote or chip
    qualifiers: [electric]
    keywords:
      it: [chiave dell'auto, chiave della macchina, chiave elettronica, chiave auto con telecomando]
      en: [car key, electronic key, key fob, car key fob]
    streamId: electricals
    steps: [remove-batteries, small-device-take-back]
    basis:
      principle: electrical
warnings: [not-packaging]
