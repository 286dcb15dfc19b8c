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
      it: Tessuto pulito
      en: Clean fabric
    qualifiers: [clean]
    streamId: clothes
    steps: [clean-dry-bag]
    basis:
      source: weekend-march-2026
  - when:
      it: Con sporco o muffa
      en: Soiled or mouldy
    qualifiers: [dirty]
    streamId: residual
    steps: [close-in-bag]
    basis:
      principle: no-separate-collection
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
