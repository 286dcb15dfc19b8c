name:
  it: Copertone della bici
  en: Bicycle tyre
synonyms:
  it: [camera d'aria]
  en: [inner tube, bike tire]
keywords:
  it: [gomma della bicicletta, tubolare, pneumatico della bici]
  en: [bike tube]
frequency: 1
cases:
  - streamId: residual
    steps:
      - fold-and-tie
      - it: Se lo fai cambiare in negozio, chiedi di lasciarlo lì.
        en: If a bike shop replaces it, ask to leave it there.
    basis:
      principle: no-separate-collection
warnings: [not-packaging]
