name:
  it: Lampadina LED
  en: LED bulb
synonyms:
  it: [lampada a LED, faretto LED]
  en: [LED light bulb, LED lamp]
keywords:
  it: [LED, lampadina smart, LED a filamento, tubo LED, Philips Hue]
  en: [LED, smart bulb, LED filament bulb, LED tube]
frequency: 2
cases:
  - streamId: electricals
    steps: [keep-bulb-intact, small-device-take-back]
    basis:
      source: weekend-february-2026
warnings: [not-glass]
