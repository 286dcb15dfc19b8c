name:
  it: Mascherina di stoffa
  en: Cloth face mask
synonyms:
  it: [mascherina lavabile]
  en: [reusable mask, face covering]
frequency: 1
cases:
  - streamId: residual
    steps: [close-in-bag]
    basis:
      principle: no-separate-collection
warnings: [not-clothes-bin]
