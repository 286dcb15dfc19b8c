name:
  it: Imbottitura
  en: Cushion stuffing
synonyms:
  it: [ovatta sintetica]
  en: [wadding, fibrefill, batting]
keywords:
  it: [piume del cuscino, lana da materasso, spalline]
  en: [polyester fiberfill, down filling, shoulder pads]
frequency: 1
cases:
  - streamId: residual
    steps: [close-in-bag]
    basis:
      principle: no-separate-collection
warnings: [not-packaging, bulky-if-oversized]
