name:
  it: Sale antighiaccio
  en: De-icing salt
synonyms:
  it: [sale da disgelo]
  en: [road salt, ice melt]
frequency: 1
cases:
  - streamId: residual
    steps:
      - it: "Tienilo asciutto: si conserva per anni."
        en: "Keep it dry: it lasts for years."
      - it: Se lo butti, chiudilo in un sacchetto.
        en: If you discard it, tie it up in a bag.
    basis:
      principle: no-separate-collection
