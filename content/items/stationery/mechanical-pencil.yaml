name:
  it: Portamine
  en: Mechanical pencil
synonyms:
  it: [matita a scatto]
  en: [propelling pencil]
keywords:
  it: [mine, grafite]
  en: [pencil lead, graphite]
frequency: 1
cases:
  - streamId: residual
    steps: [object-not-packaging]
    basis:
      principle: plastic-object
