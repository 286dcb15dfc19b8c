name:
  it: Piastra per capelli
  en: Hair straightener
synonyms:
  it: [piastra lisciante]
  en: [flat iron]
keywords:
  it: [arricciacapelli, piastra, ferro per capelli, bigodini elettrici, spazzola lisciante, GHD]
  en: [curling iron, curling tongs, heated rollers, crimper, GHD]
frequency: 1
cases:
  - streamId: electricals
    steps: [cool, small-device-take-back]
    basis:
      source: weekend-february-2026
