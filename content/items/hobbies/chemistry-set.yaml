name:
  it: Piccolo chimico
  en: Chemistry set
synonyms:
  it: [kit per esperimenti]
  en: [science kit]
keywords:
  it: [kit per cristalli]
  en: [crystal growing kit]
frequency: 1
cases:
  - streamId: hazardous
    steps: [keep-closed, keep-label, never-mix]
    basis:
      principle: household-chemicals
warnings: [never-drain]
