name:
  it: Camice monouso
  en: Disposable gown
synonyms:
  it: [camice usa e getta]
  en: [isolation gown]
keywords:
  it: [copriscarpe, calzari monouso, visiera protettiva, tessuto non tessuto monouso, coperta isotermica]
  en: [shoe covers, overshoes, face shield, emergency foil blanket]
frequency: 1
cases:
  - streamId: residual
    steps: [close-in-bag]
    basis:
      principle: no-separate-collection
warnings: [not-clothes-bin]
