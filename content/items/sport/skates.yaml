name:
  it: Pattini
  en: Skates
synonyms:
  it: [pattini a rotelle, pattini da ghiaccio]
  en: [roller skates, ice skates]
keywords:
  it: [Rollerblade, pattini in linea]
  en: [Rollerblades, inline skates]
frequency: 1
cases:
  - streamId: bulky
    steps: [donate, wrap-sharp]
    basis:
      principle: bulky-object
