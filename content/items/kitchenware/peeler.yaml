name:
  it: Pelapatate
  en: Vegetable peeler
synonyms:
  it: [pelaverdure, sbucciatore]
  en: [potato peeler, peeler]
keywords:
  it: [levatorsoli, rigalimoni, snocciolatore]
  en: [apple corer, zester, cherry pitter]
frequency: 1
cases:
  - streamId: residual
    steps: [wrap-sharp]
    basis:
      principle: no-separate-collection
warnings: [not-packaging]
