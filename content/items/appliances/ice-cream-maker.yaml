name:
  it: Gelatiera
  en: Ice cream maker
synonyms:
  it: [macchina del gelato]
  en: [ice cream machine]
keywords:
  it: [macchina del ghiaccio, sorbettiera, tritaghiaccio, abbattitore]
  en: [ice maker, ice crusher, slush machine, blast chiller]
frequency: 1
cases:
  - streamId: electricals
    steps: [remove-food, keep-device-whole]
    basis:
      principle: electrical
warnings: [refrigerant-pipes]
