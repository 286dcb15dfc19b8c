name:
  it: Tanica di benzina
  en: Fuel can
synonyms:
  it: [tanica per carburante]
  en: [petrol can]
keywords:
  it: [serbatoio del carburante]
  en: [gas can, fuel tank]
frequency: 1
cases:
  - when:
      it: Vuota
      en: Empty
    qualifiers: [empty]
    streamId: hazardous
    steps:
      - it: "Tienila chiusa: trattiene vapori e residui."
        en: "Keep it shut: it holds vapour and residue."
    basis:
      principle: household-chemicals
  - when:
      it: Con carburante
      en: With fuel left
    qualifiers: [full]
    streamId: ask-ama
    steps:
      - it: Tienila chiusa, lontano dal calore.
        en: Keep it shut and away from heat.
    basis:
      principle: no-known-route
warnings: [flammable-product]
