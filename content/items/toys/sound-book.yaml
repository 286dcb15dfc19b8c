name:
  it: Libro sonoro
  en: Sound book
synonyms:
  it: [libro musicale]
  en: [musical book]
frequency: 1
cases:
  - streamId: electricals
    steps: [remove-batteries, small-device-take-back]
    basis:
      principle: electrical
parts: [batteries]
warnings: [not-paper]
