name:
  it: Lettore MP3
  en: MP3 player
synonyms:
  it: [iPod, walkman]
  en: [iPod, Walkman]
keywords:
  it: [registratore, dittafono, Discman, lettore MiniDisc]
  en: [voice recorder, Dictaphone, Discman, tape recorder]
frequency: 1
cases:
  - streamId: electricals
    steps: [remove-batteries, small-device-take-back]
    basis:
      principle: electrical
parts: [batteries]
