name:
  it: Coperta
  en: Blanket
synonyms:
  it: [plaid, coperta di lana]
  en: [throw]
keywords:
  it: [copriletto, coperta di pile, copertina per neonati]
  en: [bedspread, fleece blanket, baby blanket]
frequency: 1
cases:
  - when:
      it: Non elettrica
      en: Not electric
    streamId: clothes
    steps: [clean-dry-bag]
    basis:
      source: weekend-march-2026
  - when:
      it: Elettrica
      en: Electric
    qualifiers: [electric]
    streamId: electricals
    steps:
      - it: Piegala con il cavo e il comando.
        en: Fold it up with its lead and control.
    basis:
      principle: electrical
warnings: [ruined-textile]
