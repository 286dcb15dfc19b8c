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
  - when:
      it: Entra in un sacco
      en: Fits a bin bag
    qualifiers: [small]
    streamId: residual
    steps: [close-in-bag]
    basis:
      principle: no-separate-collection
  - when:
      it: Non entra in un sacco
      en: Too big for a bin bag
    qualifiers: [large]
    streamId: bulky
    steps: [roll-and-tie]
    basis:
      principle: bulky-object
warnings: [not-packaging]
