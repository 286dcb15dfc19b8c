name:
  it: Filo da cucito
  en: Sewing thread
synonyms:
  it: [filo di cotone, spagnoletta]
  en: [thread, cotton reel]
keywords:
  it: [rocchetto, filo da ricamo, spoletta]
  en: [thread spool, bobbin, embroidery floss]
frequency: 1
cases:
  - streamId: residual
    steps:
      - it: Controlla che non ci sia l'ago.
        en: Check that no needle is left in it.
    basis:
      principle: no-separate-collection
