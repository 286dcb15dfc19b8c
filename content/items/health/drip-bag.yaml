name:
  it: Flebo
  en: IV bag
synonyms:
  it: [sacca per flebo, fleboclisi]
  en: [drip bag, intravenous bag]
frequency: 1
cases:
  - when:
      it: Sacca e tubi vuoti
      en: Empty bag and tubing
    qualifiers: [empty]
    keywords:
      it: [deflussore, sacca per dialisi]
      en: [IV tubing, medical tubing, dialysis bag]
    streamId: residual
    steps:
      - it: Togli l'ago e chiudi in un sacchetto.
        en: Remove the needle and bag the rest.
    basis:
      principle: no-separate-collection
  - when:
      it: Con farmaco dentro
      en: With medicine left
    qualifiers: [full]
    streamId: medicines
    steps:
      - it: Togli ago e tubo, poi chiudi bene.
        en: Remove the needle and tube, then seal it.
    basis:
      source: medicines-2025
  - when:
      it: Vuoto, di vetro
      en: Empty, glass
    qualifiers: [empty, glass]
    streamId: glass
    steps: [only-if-empty, remove-cap]
    basis:
      principle: glass-packaging
