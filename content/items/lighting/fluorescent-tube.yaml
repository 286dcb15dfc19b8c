name:
  it: Tubo al neon
  en: Fluorescent tube
synonyms:
  it: [neon, tubo fluorescente]
  en: [strip light, neon tube]
keywords:
  it: [lampada al neon, circolina, insegna al neon]
  en: [fluorescent light, neon sign, tube light]
frequency: 1
cases:
  - streamId: electricals
    steps: [keep-bulb-intact]
    basis:
      source: bulky-day-2017
warnings: [mercury-lamp, not-glass]
