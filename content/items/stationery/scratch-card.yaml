name:
  it: Gratta e vinci
  en: Scratch card
synonyms:
  it: [biglietto della lotteria]
  en: [lottery ticket, scratch ticket]
keywords:
  it: [schedina, ricevuta del Lotto, Superenalotto]
  en: [scratchcard, betting slip]
frequency: 2
cases:
  - streamId: residual
    steps:
      - it: "È carta trattata: non va con la carta."
        en: "It is treated paper: not for the paper bin."
    basis:
      principle: no-separate-collection
