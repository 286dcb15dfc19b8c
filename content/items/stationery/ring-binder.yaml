name:
  it: Raccoglitore ad anelli
  en: Ring binder
synonyms:
  it: [raccoglitore, classificatore]
  en: [binder, lever arch file]
keywords:
  it: [portablocco, quaderno ad anelli]
  en: [clipboard, three-ring binder]
frequency: 1
cases:
  - when:
      it: In plastica o plastificato
      en: Plastic or laminated
    qualifiers: [plastic, coated]
    streamId: residual
    steps:
      - it: "Sfila i fogli: vanno con la carta."
        en: "Take out the sheets: they go with paper."
    basis:
      principle: no-separate-collection
  - when:
      it: Di solo cartone
      en: Plain cardboard
    qualifiers: [paper]
    streamId: paper
    steps:
      - it: Stacca il meccanismo di metallo.
        en: Pull off the metal mechanism.
    basis:
      principle: clean-paper
parts:
  - name:
      it: Meccanismo ad anelli
      en: Ring mechanism
    streamId: residual
    basis:
      principle: no-separate-collection
