name:
  it: Scheda SIM
  en: SIM card
synonyms:
  it: [SIM]
  en: [SIM]
keywords:
  it: [nano SIM, micro SIM]
  en: [nano SIM]
frequency: 1
cases:
  - streamId: electricals
    steps:
      - it: Tagliala a metà, attraverso il chip.
        en: Cut it in half through the chip.
      - small-device-take-back
    basis:
      principle: electrical
