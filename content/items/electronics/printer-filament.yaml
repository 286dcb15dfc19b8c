name:
  it: Filamento per stampa 3D
  en: 3D printer filament
synonyms:
  it: [scarti di stampa 3D]
  en: [3D print]
keywords:
  it: [filamento PLA, filamento ABS]
  en: [PLA filament, ABS filament]
frequency: 1
cases:
  - streamId: residual
    steps: [object-not-packaging]
    basis:
      principle: plastic-object
warnings:
  - it: Senza il marchio EN 13432, il PLA non va nell'organico.
    en: Without the EN 13432 mark, PLA does not go in organic waste.
