name:
  it: Stagno per saldare
  en: Solder
synonyms:
  it: [pasta salda]
  en: [soldering flux]
keywords:
  it: [flussante, lega saldante]
  en: [solder wire]
frequency: 1
cases:
  - streamId: hazardous
    steps:
      - keep-closed
      - it: "Può contenere piombo: lavati le mani."
        en: "It may contain lead: wash your hands."
    basis:
      principle: household-chemicals
