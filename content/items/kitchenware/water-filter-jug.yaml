name:
  it: Caraffa filtrante
  en: Water filter jug
synonyms:
  it: [brocca filtrante]
  en: [filter pitcher]
keywords:
  it: [caraffa Brita]
  en: [Brita jug]
frequency: 1
cases:
  - streamId: residual
    steps:
      - it: Togli il filtro e l'indicatore elettronico.
        en: Take out the filter and electronic indicator.
    basis:
      principle: plastic-object
parts:
  - name:
      it: Indicatore elettronico
      en: Electronic indicator
    streamId: electricals
    basis:
      principle: electrical
warnings: [not-packaging]
