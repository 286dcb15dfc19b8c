name:
  it: Compressore
  en: Air compressor
synonyms:
  it: [compressore d'aria]
  en: [compressor]
keywords:
  it: [gonfiatore elettrico, pistola a spruzzo elettrica]
  en: [tyre inflator, paint sprayer]
frequency: 1
cases:
  - streamId: electricals
    steps:
      - it: Scarica tutta l'aria dal serbatoio.
        en: Release all the air from the tank.
      - it: Se contiene olio, trasportalo in piedi.
        en: If it holds oil, carry it upright.
    basis:
      principle: electrical
