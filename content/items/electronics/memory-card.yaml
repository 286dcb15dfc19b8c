name:
  it: Scheda di memoria
  en: Memory card
synonyms:
  it: [scheda SD, memory card]
  en: [SD card]
keywords:
  it: [micro SD, CompactFlash]
  en: [microSD, CompactFlash]
frequency: 1
cases:
  - streamId: electricals
    steps: [erase-data, small-device-take-back]
    basis:
      principle: electrical
