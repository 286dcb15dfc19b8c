name:
  it: Guaina bituminosa
  en: Roofing felt
synonyms:
  it: [carta catramata, tegole canadesi]
  en: [tar paper, asphalt shingles]
keywords:
  it: [guaina, asfalto, Onduline]
  en: [shingles, asphalt, bitumen membrane]
frequency: 1
cases:
  - streamId: ask-ama
    steps:
      - it: Tieni separato dai calcinacci.
        en: Keep it apart from rubble.
    basis:
      principle: no-known-route
warnings:
  - it: "Non bruciare: i fumi sono tossici."
    en: "Do not burn it: the fumes are toxic."
