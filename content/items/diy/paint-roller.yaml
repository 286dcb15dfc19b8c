name:
  it: Rullo per pittura
  en: Paint roller
synonyms:
  it: [rullo, vaschetta per rullo]
  en: [roller sleeve, paint tray]
keywords:
  it: [griglia per rullo]
  en: [paint pad, paint stirrer]
frequency: 1
cases:
  - when:
      it: Pulito o secco
      en: Clean or dried
    qualifiers: [clean]
    streamId: residual
    steps: [dry-out]
    basis:
      principle: no-separate-collection
  - when:
      it: Intriso di vernice
      en: Wet with paint
    qualifiers: [dirty]
    streamId: hazardous
    steps:
      - it: Chiudilo nel secchio della pittura.
        en: Seal it inside the paint tub.
    basis:
      principle: paint-solvents
