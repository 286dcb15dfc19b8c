name:
  it: Lenzuola
  en: Bed sheets
synonyms:
  it: [lenzuolo, biancheria da letto]
  en: [sheets, bed linen, bedding]
keywords:
  it: [federa, copripiumino, biancheria per la casa, corredo]
  en: [pillowcase, duvet cover, linens]
frequency: 1
cases:
  - streamId: clothes
    steps: [clean-dry-bag]
    basis:
      principle: textiles
warnings: [ruined-textile]
