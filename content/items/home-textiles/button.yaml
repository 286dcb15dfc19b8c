name:
  it: Bottone
  en: Button
synonyms:
  it: [bottone automatico]
  en: [clothing buttons, press stud]
keywords:
  it: [fibbia, borchie, alamaro]
  en: [buckle, snap fastener, hook and eye]
frequency: 1
cases:
  - streamId: residual
    steps:
      - it: Tieni da parte quelli utili come ricambio.
        en: Keep any that could serve as spares.
    basis:
      principle: no-separate-collection
warnings: [not-packaging]
