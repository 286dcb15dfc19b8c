name:
  it: Anello contraccettivo
  en: Contraceptive ring
synonyms:
  it: [anello vaginale]
  en: [vaginal ring]
keywords:
  it: [NuvaRing]
  en: [NuvaRing]
frequency: 1
cases:
  - streamId: medicines
    steps:
      - it: Richiudilo nella sua bustina.
        en: Seal it in its own sachet.
    basis:
      principle: medicines
parts: [box-and-leaflet]
warnings: [never-flush]
