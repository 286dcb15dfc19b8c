name:
  it: Filtro della caraffa
  en: Water filter cartridge
synonyms:
  it: [filtro dell'acqua, cartuccia filtrante]
  en: [water filter]
keywords:
  it: [filtro Brita, filtro Laica]
  en: [Brita filter]
frequency: 2
cases:
  - streamId: residual
    steps: [drain]
    basis:
      principle: no-separate-collection
warnings: [not-packaging]
