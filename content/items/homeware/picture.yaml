name:
  it: Quadro
  en: Picture
synonyms:
  it: [dipinto, stampa incorniciata]
  en: [painting, framed print]
keywords:
  it: [quadretto, quadro su tela]
  en: [artwork, wall art, canvas print]
frequency: 1
cases:
  - streamId: bulky
    steps: [protect-glass-panels, donate]
    basis:
      source: televideo-christmas
