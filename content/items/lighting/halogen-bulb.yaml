name:
  it: Lampadina alogena
  en: Halogen bulb
synonyms:
  it: [alogena, faretto alogeno]
  en: [halogen light bulb, halogen spotlight]
keywords:
  it: [dicroica, alogena lineare]
  en: [halogen capsule, halogen tube]
frequency: 2
cases:
  - streamId: residual
    steps: [wrap-bulb]
    basis:
      source: ecolamp-bulb-types
warnings: [not-glass]
