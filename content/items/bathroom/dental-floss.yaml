name:
  it: Filo interdentale
  en: Dental floss
synonyms:
  it: [filo per i denti]
  en: [floss]
keywords:
  it: [scovolino interdentale, forcella interdentale]
  en: [interdental brush, floss pick, dental tape]
frequency: 3
cases:
  - streamId: residual
    steps: [never-flush]
    basis:
      principle: no-separate-collection
