name:
  it: Guarnizione della moka
  en: Moka pot gasket
synonyms:
  it: [guarnizione della pentola, guarnizione dei barattoli]
  en: [jar seal, pressure cooker gasket]
keywords:
  it: [filtro della moka]
  en: [moka filter plate, rubber jar ring]
frequency: 2
cases:
  - streamId: residual
    steps:
      - it: Staccala e scuoti via i residui.
        en: Pull it out and shake off any remains.
    basis:
      principle: no-separate-collection
