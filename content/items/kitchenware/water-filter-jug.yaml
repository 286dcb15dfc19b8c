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
  - when:
      it: Tolto l'indicatore elettronico
      en: Electronic indicator removed
    qualifiers: [manual]
    streamId: residual
    steps:
      - it: Togli il filtro e l'indicatore elettronico.
        en: Take out the filter and electronic indicator.
    basis:
      principle: plastic-object
  - when:
      it: Con indicatore che non si stacca
      en: With a fixed electronic indicator
    qualifiers: [electric]
    streamId: electricals
    steps:
      - it: Svuotala e togli il filtro.
        en: Empty it and take out the filter.
    basis:
      principle: electrical
parts:
  - name:
      it: Indicatore elettronico
      en: Electronic indicator
    streamId: electricals
    basis:
      principle: electrical
warnings: [not-packaging]
