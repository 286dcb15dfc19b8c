name:
  it: Documento d'identità scaduto
  en: Expired identity document
synonyms:
  it: [carta d'identità, passaporto, patente]
  en: [identity card, passport, driving licence]
frequency: 1
cases:
  - when:
      it: Con chip
      en: With a chip
    qualifiers: [electric]
    streamId: electricals
    steps:
      - it: Rendi illeggibili i dati e il chip.
        en: Make the data and the chip unreadable.
    basis:
      principle: electrical
  - when:
      it: Senza chip
      en: Without a chip
    qualifiers: [paper, coated]
    streamId: residual
    steps: [tear-personal-data]
    basis:
      principle: no-separate-collection
warnings:
  - it: Controlla prima se devi riconsegnarlo al rinnovo.
    en: First check whether you must hand it in on renewal.
