name:
  it: Cartongesso
  en: Plasterboard
synonyms:
  it: [pannello di gesso]
  en: [drywall, gypsum board]
keywords:
  it: [scagliola, gesso da muro, controsoffitto]
  en: [Sheetrock, Gyproc, gypsum, plaster of Paris]
frequency: 1
cases:
  - streamId: rubble
    steps:
      - it: Tienilo asciutto e separato dai calcinacci.
        en: Keep it dry and apart from other rubble.
      - it: Stacca profili di metallo e isolante.
        en: Pull off metal studs and insulation.
    basis:
      principle: rubble
warnings:
  - it: "Non conosciamo una regola di AMA sul gesso: quando chiami, specifica che è cartongesso."
    en: "We know no AMA rule on gypsum: say that it is plasterboard when you call."
