name:
  it: Cibo scaduto
  en: Expired food
synonyms:
  it: [alimenti avariati, cibo andato a male]
  en: [spoiled food, mouldy food]
keywords:
  it: [alimenti scaduti, cibo ammuffito, muffa, alimenti deteriorati]
  en: [rotten food, moldy food, out-of-date food]
frequency: 3
cases:
  - streamId: organic
    steps:
      - remove-packaging
      - it: Butta la confezione vuota secondo il suo materiale.
        en: Sort the empty pack by its material.
    basis:
      principle: kitchen-scraps
