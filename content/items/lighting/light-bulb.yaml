name:
  it: Lampadina
  en: Light bulb
synonyms:
  it: [lampadina fulminata]
  en: [bulb, lightbulb]
keywords:
  it: [lampadina bruciata]
  en: [blown bulb, burnt-out bulb]
frequency: 2
cases:
  - when:
      it: LED, anche a filamento
      en: LED, filament style included
    streamId: electricals
    steps:
      - keep-bulb-intact
      - it: Se non riconosci il tipo, trattala come una LED.
        en: If you cannot tell the type, treat it as an LED.
    basis:
      source: weekend-february-2026
  - when:
      it: A basso consumo o fluorescente
      en: Energy-saving or fluorescent
    streamId: electricals
    steps: [keep-bulb-intact, mercury-lamp]
    basis:
      source: ecolamp
  - when:
      it: A incandescenza o alogena
      en: Incandescent or halogen
    streamId: residual
    steps: [wrap-bulb]
    basis:
      source: ecolamp-bulb-types
warnings: [not-glass]
