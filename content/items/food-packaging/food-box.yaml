name:
  it: Scatola di cartoncino per alimenti
  en: Card food box
synonyms:
  it: [scatola della pasta, scatola dei cereali]
  en: [cereal box, pasta box]
keywords:
  it: [scatola del riso, scatola del sale, scatola del tè, scatola dei biscotti, scatola delle merendine, astuccio dei dadi]
  en: [cracker box, rice box, tea box, cookie box]
frequency: 3
cases:
  - streamId: paper
    steps: [empty-flatten-box]
    basis:
      source: paginebianche-guide
parts: [inner-plastic-bag]
