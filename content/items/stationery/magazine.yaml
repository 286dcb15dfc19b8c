name:
  it: Rivista
  en: Magazine
synonyms:
  it: [periodico, settimanale]
  en: [periodical, glossy magazine]
keywords:
  it: [mensile, rotocalco, carta patinata, Settimana Enigmistica, cruciverba]
  en: [glossy paper, puzzle book]
frequency: 3
cases:
  - streamId: paper
    steps:
      - it: Togli cellophane e campioncini.
        en: Remove the wrapper and any samples.
    basis:
      source: paginebianche-guide
parts: [plastic-film]
