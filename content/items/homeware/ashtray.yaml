name:
  it: Posacenere
  en: Ashtray
synonyms:
  it: [portacenere]
  en: [ash tray]
frequency: 1
cases:
  - streamId: residual
    steps: [wrap-if-shattered]
    basis:
      principle: no-separate-collection
warnings: [not-glass]
