name:
  it: Floppy disk
  en: Floppy disk
synonyms:
  it: [dischetto per computer, floppy]
  en: [diskette]
keywords:
  it: [disco Zip]
  en: [computer disk, Zip disk]
frequency: 1
cases:
  - streamId: residual
    steps:
      - it: Se contiene dati tuoi, spezzalo.
        en: If it holds your data, snap it.
    basis:
      principle: plastic-object
warnings: [not-packaging]
