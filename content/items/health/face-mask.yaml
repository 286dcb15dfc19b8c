name:
  it: Mascherina monouso
  en: Disposable face mask
synonyms:
  it: [mascherina, mascherina chirurgica, FFP2]
  en: [face mask, surgical mask, mask]
keywords:
  it: [FFP3, mascherina Covid]
  en: [N95, FFP2, PPE]
frequency: 2
cases:
  - streamId: residual
    steps: [close-in-bag]
    basis:
      source: iss-2020
parts: [outer-plastic-pack]
