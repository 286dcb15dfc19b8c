name:
  it: Gomma da cancellare
  en: Eraser
synonyms:
  it: [gomma per matita]
  en: [pencil rubber]
keywords:
  it: [gomma pane]
  en: [putty rubber]
frequency: 2
cases:
  - streamId: residual
    steps: [object-not-packaging]
    basis:
      principle: no-separate-collection
