name:
  it: Busta del tabacco
  en: Tobacco pouch
synonyms:
  it: [confezione del trinciato]
  en: [tobacco packet]
frequency: 2
cases:
  - streamId: plastic-metal
    steps: [empty]
    basis:
      principle: plastic-packaging
