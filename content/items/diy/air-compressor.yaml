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
      - it: Se ha un serbatoio d'aria, scaricalo.
        en: If it has an air tank, release the pressure.
      - it: Se contiene olio, trasportalo in piedi.
        en: If it holds oil, carry it upright.
    basis:
      principle: electrical
