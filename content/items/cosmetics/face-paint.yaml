name:
  it: Colori per il viso
  en: Face paint
synonyms:
  it: [truccabimbi]
  en: [body paint]
keywords:
  it: [tatuaggi temporanei, glitter per il corpo]
  en: [temporary tattoo, body glitter]
frequency: 1
cases:
  - streamId: residual
    steps: [keep-closed]
    basis:
      principle: no-separate-collection
