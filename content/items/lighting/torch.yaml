name:
  it: Torcia elettrica
  en: Torch
synonyms:
  it: [torcia, lampada frontale]
  en: [flashlight, head torch]
keywords:
  it: [torcia tascabile, lanterna a pile, torcia a dinamo, luce da lettura, lanterna LED]
  en: [headlamp, battery lantern, penlight, book light, LED lantern]
frequency: 1
cases:
  - streamId: electricals
    steps: [remove-batteries, small-device-take-back]
    basis:
      principle: electrical
parts: [batteries]
