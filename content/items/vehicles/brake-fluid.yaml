name:
  it: Liquido dei freni
  en: Brake fluid
synonyms:
  it: [olio dei freni]
  en: [clutch fluid]
keywords:
  it: [DOT 4]
  en: [DOT 4]
frequency: 1
cases:
  - streamId: hazardous
    steps:
      - keep-closed
      - it: Non unirlo all'olio motore.
        en: Do not add it to engine oil.
    basis:
      principle: household-chemicals
warnings: [never-drain]
