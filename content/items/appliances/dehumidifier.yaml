name:
  it: Deumidificatore
  en: Dehumidifier
synonyms:
  it: [deumidificatore elettrico]
  en: [electric dehumidifier]
frequency: 1
cases:
  - streamId: electricals
    steps: [drain-water, appliance-take-back]
    basis:
      principle: electrical
warnings: [refrigerant-pipes]
