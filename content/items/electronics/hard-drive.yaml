name:
  it: Hard disk
  en: Hard drive
synonyms:
  it: [disco rigido, disco esterno, SSD]
  en: [hard disk, external drive, SSD]
keywords:
  it: [HDD, NAS, disco fisso]
  en: [HDD, NAS, disk drive]
frequency: 1
cases:
  - streamId: electricals
    steps: [erase-data, small-device-take-back]
    basis:
      principle: electrical
