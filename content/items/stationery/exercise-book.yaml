name:
  it: Quaderno
  en: Exercise book
synonyms:
  it: [quadernone, blocco note, taccuino]
  en: [notebook, notepad]
keywords:
  it: [bloc-notes, quaderno a spirale, album da disegno, blocchetto, block notes]
  en: [spiral notebook, sketchbook, writing pad, workbook]
frequency: 2
cases:
  - streamId: paper
    steps: [remove-binding]
    basis:
      source: paginebianche-guide
parts: [plastic-binding]
