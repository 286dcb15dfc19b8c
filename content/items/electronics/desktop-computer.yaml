name:
  it: Computer
  en: Computer
synonyms:
  it: [PC, computer fisso]
  en: [PC, desktop computer]
keywords:
  it: [desktop, iMac, case del PC, server, personal computer, calcolatore]
  en: [iMac, computer tower, server, workstation]
frequency: 1
cases:
  - streamId: electricals
    steps: [erase-data, appliance-take-back]
    homePickup: true
    basis:
      source: riciclacasa-2021
