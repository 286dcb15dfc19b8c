name:
  it: Inchiostro
  en: Ink
synonyms:
  it: [inchiostro di china, calamaio]
  en: [bottled ink, India ink]
frequency: 1
cases:
  - when:
      it: Con inchiostro rimasto
      en: With ink left
    qualifiers: [full]
    streamId: hazardous
    steps: [keep-closed, never-drain]
    basis:
      principle: paint-solvents
  - when:
      it: Boccetta di vetro vuota
      en: Empty glass bottle
    qualifiers: [empty]
    streamId: glass
    steps: [remove-cap]
    basis:
      principle: glass-packaging
