name:
  it: Chiavetta USB
  en: USB stick
synonyms:
  it: [pendrive, penna USB]
  en: [flash drive]
keywords:
  it: [pennetta, chiavetta, lettore di schede]
  en: [thumb drive, memory stick, USB key, dongle, card reader]
frequency: 1
cases:
  - streamId: electricals
    steps: [erase-data, small-device-take-back]
    basis:
      principle: electrical
