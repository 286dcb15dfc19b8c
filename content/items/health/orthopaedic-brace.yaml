name:
  it: Tutore ortopedico
  en: Orthopaedic brace
synonyms:
  it: [tutore]
  en: [splint, orthopedic brace]
keywords:
  it: [collare cervicale, busto ortopedico, ginocchiera ortopedica, pancera, cavigliera elastica]
  en: [neck brace, knee brace, arm sling, wrist support]
frequency: 1
cases:
  - streamId: residual
    steps: [donate]
    basis:
      principle: no-separate-collection
