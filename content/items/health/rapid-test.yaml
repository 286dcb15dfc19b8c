name:
  it: Tampone rapido
  en: Rapid test
synonyms:
  it: [test Covid, tampone, test antigenico]
  en: [Covid test, lateral flow test, antigen test]
keywords:
  it: [tampone nasale, autotest, strisce reattive, strisce per glicemia, abbassalingua]
  en: [nasal swab, test strips, glucose strips, tongue depressor]
frequency: 2
cases:
  - streamId: residual
    steps: [close-in-bag]
    basis:
      principle: no-separate-collection
parts: [box-and-leaflet]
warnings: [not-a-medicine]
