name:
  it: Lucidatrice
  en: Floor polisher
synonyms:
  it: [lucidatrice per pavimenti]
  en: [floor buffer]
keywords:
  it: [monospazzola]
  en: [floor scrubber]
frequency: 1
cases:
  - streamId: electricals
    steps: [unplug-wind-cable, appliance-take-back]
    basis:
      principle: electrical
