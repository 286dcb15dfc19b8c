name:
  it: Tubo di cartone
  en: Cardboard tube
synonyms:
  it: [anima di cartone, rotolo di cartone]
  en: [mailing tube, cardboard core]
keywords:
  it: [tubo per spedizioni, Tubo della carta da cucina, anima dello Scottex, rotolo interno della pellicola]
  en: [poster tube, Kitchen roll tube, paper towel tube, paper towel core, foil roll core]
frequency: 3
cases:
  - streamId: paper
    steps:
      - flatten
      - it: Se ha tappi di plastica, toglili.
        en: Take off any plastic end caps.
    basis:
      principle: clean-paper
