name:
  it: Scaglie di vernice
  en: Paint chips
synonyms:
  it: [vernice raschiata]
  en: [paint scrapings]
keywords:
  it: [croste di pittura]
  en: [lead paint, paint flakes]
frequency: 1
cases:
  - streamId: hazardous
    steps: [bag-against-dust]
    basis:
      principle: paint-solvents
warnings:
  - it: "Le vecchie vernici possono contenere piombo: non respirarne la polvere."
    en: "Old paint may contain lead: do not breathe its dust."
