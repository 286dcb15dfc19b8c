name:
  it: Cassa audio
  en: Speaker
synonyms:
  it: [altoparlante, cassa Bluetooth]
  en: [loudspeaker, Bluetooth speaker]
keywords:
  it: [casse acustiche, casse dello stereo, soundbar, subwoofer, home theatre, speaker, megafono]
  en: [soundbar, subwoofer, home theater, megaphone]
frequency: 1
cases:
  - streamId: electricals
    steps: [remove-batteries, small-device-take-back]
    basis:
      principle: electrical
parts: [batteries]
