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
    steps:
      - it: "Chiudi in un sacchetto: può colare."
        en: "Seal it in a bag: it may leak."
      - small-device-take-back
    basis:
      principle: electrical
