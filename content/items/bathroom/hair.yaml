name:
  it: Capelli
  en: Hair
synonyms:
  it: [peli, ciocche di capelli]
  en: [human hair, hair clippings]
keywords:
  it: [peli della barba, capelli tagliati]
  en: [beard trimmings]
frequency: 3
cases:
  - streamId: residual
    steps: [close-in-bag]
    basis:
      principle: no-separate-collection
warnings: [never-flush]
