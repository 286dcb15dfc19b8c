name:
  it: Tubo di cartone
  en: Cardboard tube
synonyms:
  it: [anima di cartone, rotolo di cartone]
  en: [mailing tube, cardboard core]
keywords:
  it: [tubo per spedizioni]
  en: [poster tube]
frequency: 2
cases:
  - streamId: paper
    steps:
      - it: Togli i tappi di plastica e schiaccia.
        en: Take off plastic end caps and flatten it.
    basis:
      principle: clean-paper
