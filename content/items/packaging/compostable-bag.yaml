name:
  it: Sacchetto compostabile
  en: Compostable bag
synonyms:
  it: [sacchetto in Mater-Bi, shopper compostabile]
  en: [compostable carrier bag, caddy liner]
keywords:
  it: [sacchetto dell'umido, sacchetto biodegradabile, busta biodegradabile, bioshopper]
  en: [biodegradable bag, BioBag]
frequency: 3
cases:
  - streamId: organic
    steps:
      - check-compostable-mark
      - it: Se è integro, usalo per raccogliere l'organico.
        en: If it is intact, use it to collect organic waste.
    basis:
      source: biorepack
warnings: [biodegradable-not-enough]
