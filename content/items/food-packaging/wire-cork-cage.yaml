name:
  it: Gabbietta dello spumante
  en: Champagne wire cage
synonyms:
  it: [gabbietta fermatappo]
  en: [cork cage, muselet]
frequency: 2
cases:
  - streamId: plastic-metal
    steps:
      - it: Separala dal tappo di sughero.
        en: Separate it from the cork.
    basis:
      source: cork-guide-2024
