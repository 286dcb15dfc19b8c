name:
  it: Sandali
  en: Sandals
synonyms:
  it: [scarpe aperte]
  en: [open-toe shoes]
keywords:
  it: [zoccoli, espadrillas, zeppe]
  en: [clogs, espadrilles]
frequency: 1
cases:
  - streamId: clothes
    steps: [tie-pair]
    basis:
      source: weekend-march-2026
warnings: [ruined-textile]
