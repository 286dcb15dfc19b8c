name:
  it: Asciugacapelli
  en: Hair dryer
synonyms:
  it: [phon, fon]
  en: [blow dryer, hairdryer]
keywords:
  it: [fono, casco asciugacapelli, spazzola ad aria calda]
  en: [hot air brush, hood dryer]
frequency: 1
cases:
  - streamId: electricals
    steps: [unplug-wind-cable, small-device-take-back]
    basis:
      source: weekend-february-2026
