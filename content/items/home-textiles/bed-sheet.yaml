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
  - when:
      it: Tessuto pulito
      en: Clean fabric
    qualifiers: [clean]
    streamId: clothes
    steps: [clean-dry-bag]
    basis:
      principle: textiles
  - when:
      it: Con sporco o muffa
      en: Soiled or mouldy
    qualifiers: [dirty]
    streamId: residual
    steps: [close-in-bag]
    basis:
      principle: no-separate-collection
