name:
  it: Pod della sigaretta elettronica
  en: Vape pod
synonyms:
  it: [atomizzatore, resistenza per svapo]
  en: [vape cartridge, vape coil]
keywords:
  it: [coil, cartomizzatore]
  en: [atomiser, vape tank]
frequency: 2
cases:
  - streamId: electricals
    steps: [bag-against-leaks, small-device-take-back]
    basis:
      principle: electrical
