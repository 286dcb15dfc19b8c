name:
  it: Siero viso
  en: Face serum
synonyms:
  it: [boccetta con contagocce]
  en: [serum, dropper bottle]
keywords:
  it: [olio da barba, olio per capelli]
  en: [beard oil, hair oil]
frequency: 2
cases:
  - when:
      it: Vuoto, di vetro
      en: Empty, glass
    qualifiers: [empty, glass]
    streamId: glass
    steps: [remove-cap]
    basis:
      principle: glass-packaging
  - when:
      it: Vuoto, di plastica
      en: Empty, plastic
    qualifiers: [empty, plastic]
    streamId: plastic-metal
    steps: [empty]
    basis:
      principle: plastic-packaging
parts:
  - name:
      it: Contagocce
      en: Dropper
    streamId: residual
    basis:
      principle: no-separate-collection
warnings: [leftover-is-residual]
