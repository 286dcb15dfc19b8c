name:
  it: Lampada solare
  en: Solar light
synonyms:
  it: [lampioncino solare, faretto solare]
  en: [solar garden light, solar lantern]
keywords:
  it: [luci da giardino, segnapasso]
  en: [path light]
frequency: 1
cases:
  - streamId: electricals
    steps: [remove-batteries, small-device-take-back]
    basis:
      principle: electrical
parts: [batteries]
warnings: [built-in-battery]
