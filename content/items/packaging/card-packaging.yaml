name:
  it: Imballaggio in cartoncino
  en: Card packaging
synonyms:
  it: [astuccio di cartoncino, confezione di cartoncino]
  en: [boxboard, paperboard box]
keywords:
  it: [divisori di cartone, angolari di cartone]
  en: [folding carton, cardboard insert]
frequency: 3
cases:
  - streamId: paper
    steps: [empty-flatten-box, remove-tape]
    basis:
      source: paginebianche-guide
