name:
  it: Triangolo d'emergenza
  en: Warning triangle
synonyms:
  it: [triangolo auto]
  en: [hazard triangle]
keywords:
  it: [disco orario, raschiaghiaccio, catarifrangente]
  en: [parking disc, ice scraper, reflector]
frequency: 1
cases:
  - streamId: residual
    steps: [object-not-packaging]
    basis:
      principle: plastic-object
