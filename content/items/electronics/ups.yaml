name:
  it: Gruppo di continuità
  en: Uninterruptible power supply
synonyms:
  it: [UPS]
  en: [UPS, battery backup]
keywords:
  it: [stabilizzatore di tensione, inverter, power station]
  en: [voltage regulator, inverter, portable power station]
frequency: 1
cases:
  - streamId: electricals
    steps:
      - it: Spegnilo e non aprirlo.
        en: Switch it off and do not open it.
      - appliance-take-back
    basis:
      principle: electrical
warnings: [built-in-battery]
