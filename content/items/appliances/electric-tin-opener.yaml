name:
  it: Apriscatole elettrico
  en: Electric tin opener
synonyms:
  it: []
  en: [electric can opener]
keywords:
  it: [cavatappi elettrico]
  en: [electric corkscrew]
frequency: 1
cases:
  - streamId: electricals
    steps: [remove-batteries, small-device-take-back]
    basis:
      source: weekend-february-2026
parts: [batteries]
