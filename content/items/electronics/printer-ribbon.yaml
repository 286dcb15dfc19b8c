name:
  it: Nastro per stampante
  en: Printer ribbon
synonyms:
  it: [nastro inchiostrato]
  en: [ink ribbon]
keywords:
  it: [nastro per macchina da scrivere, nastro per stampante ad aghi]
  en: [typewriter ribbon, dot matrix ribbon]
frequency: 1
cases:
  - streamId: hazardous
    steps:
      - it: Lascialo nella sua cartuccia.
        en: Leave it in its cartridge.
    basis:
      source: ama-summary-2018
