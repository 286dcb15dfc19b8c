name:
  it: Lampadina a basso consumo
  en: Energy-saving bulb
synonyms:
  it: [lampadina fluorescente, lampadina a risparmio energetico]
  en: [compact fluorescent bulb, CFL]
keywords:
  it: [CFL, lampadina a spirale]
  en: [CFL bulb, spiral bulb, low-energy bulb]
frequency: 2
cases:
  - streamId: electricals
    steps:
      - keep-bulb-intact
      - it: La ritira anche il negozio, se ne compri una nuova.
        en: The shop also takes it when you buy a new one.
    basis:
      source: ecolamp
warnings: [mercury-lamp, not-glass]
