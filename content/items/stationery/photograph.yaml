name:
  it: Fotografia
  en: Photograph
synonyms:
  it: [foto, carta fotografica]
  en: [photo, photo paper]
keywords:
  it: [Polaroid, fototessera, stampa fotografica]
  en: [Polaroid, passport photo, snapshot]
frequency: 1
cases:
  - streamId: residual
    steps: [not-paper]
    basis:
      principle: no-separate-collection
