name:
  it: Tastiera del computer
  en: Computer keyboard
synonyms:
  it: [tastiera]
  en: [keyboard]
keywords:
  it: [tastiera wireless, tastierino, tavoletta grafica]
  en: [wireless keyboard, keypad, graphics tablet]
frequency: 1
cases:
  - streamId: electricals
    steps: [remove-batteries, coil-cable]
    basis:
      principle: electrical
parts: [batteries]
