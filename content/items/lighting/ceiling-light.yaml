name:
  it: Lampadario
  en: Ceiling light
synonyms:
  it: [plafoniera, applique]
  en: [chandelier, light fitting]
keywords:
  it: [faretto, portalampada, lampada a sospensione, lampione, reattore del neon, starter]
  en: [light fixture, pendant light, wall sconce, spotlight, floodlight, lamp holder, ballast, recessed light]
frequency: 1
cases:
  - streamId: electricals
    steps: [mains-off, unscrew-bulbs]
    basis:
      principle: electrical
parts: [led-fluorescent-bulbs, incandescent-bulbs]
