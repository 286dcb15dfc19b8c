name:
  it: Scatolina del filo interdentale
  en: Floss dispenser
synonyms:
  it: [contenitore del filo interdentale]
  en: [dental floss container]
frequency: 2
cases:
  - streamId: plastic-metal
    steps:
      - it: Togli il filo rimasto.
        en: Take out any floss that is left.
    basis:
      principle: plastic-packaging
