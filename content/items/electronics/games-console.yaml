name:
  it: Console per videogiochi
  en: Games console
synonyms:
  it: [console, PlayStation]
  en: [video game console, PlayStation]
keywords:
  it: [Xbox, Nintendo Switch, Wii, Game Boy, PS4, PS5, visore VR]
  en: [Xbox, Nintendo Switch, Wii, Game Boy, gaming system, VR headset]
frequency: 1
cases:
  - streamId: electricals
    steps: [erase-data, remove-discs, remove-batteries]
    basis:
      principle: electrical
parts: [batteries]
