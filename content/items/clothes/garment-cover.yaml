name:
  it: Custodia per abiti
  en: Garment cover
synonyms:
  it: [copriabito, porta abiti]
  en: [garment bag, suit cover]
frequency: 1
cases:
  - when:
      it: Riutilizzabile, con cerniera
      en: Reusable, with a zip
    qualifiers: [fabric]
    keywords:
      it: [sacco sottovuoto per abiti]
      en: [vacuum storage bag]
    streamId: residual
    steps: [empty]
    basis:
      principle: no-separate-collection
  - when:
      it: Velo della tintoria
      en: Dry cleaner’s film
    qualifiers: [plastic]
    keywords:
      it: [cellophane della tintoria]
      en: []
    streamId: plastic-metal
    steps:
      - it: Togli gruccia e cartellini.
        en: Remove the hanger and tickets.
    basis:
      principle: plastic-packaging
