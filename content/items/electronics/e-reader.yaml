name:
  it: Lettore di ebook
  en: E-reader
synonyms:
  it: [e-reader, Kindle]
  en: [ebook reader, Kindle]
keywords:
  it: [Kobo, palmare, agenda elettronica, traduttore elettronico, libro elettronico]
  en: [Kobo, PDA, electronic organiser, electronic book]
frequency: 1
cases:
  - streamId: electricals
    steps: [erase-data, small-device-take-back]
    basis:
      principle: electrical
warnings: [built-in-battery]
