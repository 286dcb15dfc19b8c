name:
  it: Mouse
  en: Computer mouse
synonyms:
  it: [mouse senza fili]
  en: [mouse, wireless mouse]
keywords:
  it: [trackpad, trackball, pennino digitale, puntatore laser, penna digitale, penna laser]
  en: [trackpad, trackball, stylus, laser pointer, computer mice, digital pen, laser pen]
frequency: 1
cases:
  - streamId: electricals
    steps: [remove-batteries, small-device-take-back]
    basis:
      principle: electrical
parts: [batteries]
