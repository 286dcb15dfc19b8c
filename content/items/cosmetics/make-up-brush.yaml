name:
  it: Pennello da trucco
  en: Make-up brush
synonyms:
  it: [pennello per cipria]
  en: [cosmetic brush, makeup brush]
keywords:
  it: [applicatore per ombretto]
  en: [eyeshadow applicator]
frequency: 1
cases:
  - streamId: residual
    steps: [object-not-packaging]
    basis:
      principle: no-separate-collection
