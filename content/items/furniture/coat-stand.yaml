name:
  it: Attaccapanni
  en: Coat stand
synonyms:
  it: [appendiabiti da terra, stender]
  en: [coat rack, clothes rail]
keywords:
  it: [servo muto, appendiabiti da parete]
  en: [hat stand, garment rack, valet stand]
frequency: 1
cases:
  - streamId: bulky
    steps: [dismantle-furniture]
    homePickup: true
    basis:
      source: centres-accept-2022
