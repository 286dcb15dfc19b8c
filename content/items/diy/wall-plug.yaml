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
    steps:
      - it: Sfila la vite, se si può riusare.
        en: Take out the screw if it can be reused.
    basis:
      principle: plastic-object
warnings: [not-packaging]
