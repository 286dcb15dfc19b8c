name:
  it: Tela per dipingere
  en: Artist canvas
synonyms:
  it: [tela da pittore, tavolozza]
  en: [stretched canvas, paint palette]
frequency: 1
cases:
  - when:
      it: Entra in un sacco
      en: Fits in a bin bag
    qualifiers: [small]
    streamId: residual
    steps: [dry-out]
    basis:
      principle: no-separate-collection
  - when:
      it: Non entra in un sacco
      en: Too big for a bin bag
    qualifiers: [large]
    streamId: bulky
    steps: [dry-out]
    basis:
      principle: bulky-object
