name:
  it: Tassello
  en: Wall plug
synonyms:
  it: [stop da muro]
  en: [wall anchor]
keywords:
  it: [Fischer, distanziatori per piastrelle]
  en: [Rawlplug, tile spacers]
frequency: 1
cases:
  - streamId: residual
    steps: [object-not-packaging]
    basis:
      principle: plastic-object
