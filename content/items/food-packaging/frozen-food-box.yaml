name:
  it: Scatola dei surgelati
  en: Frozen food box
synonyms:
  it: [astuccio dei surgelati]
  en: [freezer box]
keywords:
  it: [scatola dei bastoncini di pesce, scatola della pizza surgelata]
  en: [frozen pizza box, fish finger box]
frequency: 3
cases:
  - streamId: paper
    steps:
      - it: Lasciala asciugare e appiattiscila.
        en: Let it dry and flatten it.
    basis:
      source: paginebianche-guide
parts: [inner-plastic-bag]
