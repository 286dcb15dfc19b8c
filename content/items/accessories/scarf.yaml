name:
  it: Sciarpa
  en: Scarf
synonyms:
  it: [foulard, scialle]
  en: [shawl, headscarf]
keywords:
  it: [scaldacollo, stola, bandana, pashmina]
  en: [scarves, neck warmer, bandana, pashmina]
frequency: 1
cases:
  - streamId: clothes
    steps: [clean-dry-bag]
    basis:
      source: weekend-march-2026
