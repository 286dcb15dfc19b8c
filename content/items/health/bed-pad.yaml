name:
  it: Traversa monouso
  en: Disposable bed pad
synonyms:
  it: [traversa salvaletto, traversa]
  en: [underpad, bed protector pad]
keywords:
  it: [telino per il cambio, lenzuolino medico]
  en: [disposable changing pad]
frequency: 2
cases:
  - streamId: residual
    steps: [close-in-bag]
    basis:
      principle: no-separate-collection
parts: [outer-plastic-pack]
