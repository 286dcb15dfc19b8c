name:
  it: Lampada
  en: Lamp
synonyms:
  it: [abat-jour, lampada da tavolo, piantana]
  en: [table lamp, floor lamp, desk lamp]
keywords:
  it: [lume, lampada da terra, lampada da comodino, luce notturna, lampada di sale, ring light]
  en: [bedside lamp, night light, lava lamp, salt lamp, ring light]
frequency: 1
cases:
  - streamId: electricals
    steps: [unscrew-bulbs, unplug-wind-cable]
    basis:
      source: bulky-day-2017
parts: [led-fluorescent-bulbs, incandescent-bulbs]
