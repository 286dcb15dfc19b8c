name:
  it: Batteria sigillata al piombo
  en: Sealed lead battery
synonyms:
  it: [batteria dell'UPS, batteria dell'antifurto]
  en: [UPS battery, alarm battery]
keywords:
  it: [batteria tampone, batteria al gel]
  en: [gel battery, SLA battery]
frequency: 1
cases:
  - streamId: hazardous
    steps:
      - tape-terminals
      - it: Trasportala dritta, senza aprirla.
        en: Carry it upright and do not open it.
    basis:
      principle: batteries
warnings:
  - it: Contiene piombo e acido, come la batteria dell'auto.
    en: It holds lead and acid, like a car battery.
