name:
  it: Telefono fisso
  en: Landline phone
synonyms:
  it: [cordless, telefono di casa]
  en: [telephone, cordless phone]
keywords:
  it: [segreteria telefonica, cornetta, telefono a disco, centralino]
  en: [answering machine, handset, rotary phone]
frequency: 1
cases:
  - streamId: electricals
    steps: [remove-batteries, small-device-take-back]
    basis:
      principle: electrical
parts: [batteries]
