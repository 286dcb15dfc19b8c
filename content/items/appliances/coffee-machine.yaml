name:
  it: Macchina del caffè
  en: Coffee machine
synonyms:
  it: [macchina per espresso, caffettiera elettrica]
  en: [coffee maker, espresso machine]
keywords:
  it: [macchina Nespresso, macchina a cialde, macchina a capsule, moka elettrica]
  en: [Nespresso machine, Keurig machine, pod machine, electric percolator]
frequency: 1
cases:
  - streamId: electricals
    steps:
      - it: Togli acqua, capsule e fondi.
        en: Remove water, capsules and grounds.
      - appliance-take-back
    basis:
      source: weekend-february-2026
