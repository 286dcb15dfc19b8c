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
      it: Contenitore di vetro vuoto
      en: Empty glass container
    qualifiers: [empty, glass]
    streamId: glass
    steps: [remove-cap]
    basis:
      principle: glass-packaging
  - when:
      it: Contenitore di plastica vuoto
      en: Empty plastic container
    qualifiers: [empty, plastic]
    streamId: plastic-metal
    steps: [empty]
    basis:
      principle: plastic-packaging
  - when:
      it: Con prodotto dentro
      en: With product left
    qualifiers: [full]
    streamId: residual
    steps: [keep-closed]
    basis:
      principle: no-separate-collection
parts:
  - name:
      it: Contagocce
      en: Dropper
    streamId: residual
    basis:
      principle: no-separate-collection
