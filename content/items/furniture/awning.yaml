name:
  it: Tenda da sole
  en: Awning
synonyms:
  it: [tenda a bracci, cappottina]
  en: [sun awning]
keywords:
  it: [tendone]
  en: [canopy]
frequency: 1
cases:
  - streamId: bulky
    steps:
      - it: Falla smontare chiusa, con i bracci legati.
        en: Have it taken down closed, arms tied.
    homePickup: true
    basis:
      principle: bulky-object
parts:
  - name:
      it: Motore, se presente
      en: Motor, if any
    streamId: electricals
    basis:
      principle: electrical
warnings:
  - it: I bracci hanno molle in tensione e possono scattare.
    en: The arms are spring-loaded and can snap open.
