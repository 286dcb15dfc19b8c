name:
  it: Stereo
  en: Stereo
synonyms:
  it: [impianto hi-fi]
  en: [hi-fi]
keywords:
  it: [lettore CD, amplificatore, mangianastri, sintonizzatore, mixer audio, karaoke]
  en: [CD player, amplifier, tape deck, cassette player, boombox, audio receiver, karaoke machine, compact disc player]
frequency: 1
cases:
  - streamId: electricals
    steps: [remove-discs, unplug-wind-cable]
    basis:
      principle: electrical
