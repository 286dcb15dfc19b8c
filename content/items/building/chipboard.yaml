name:
  it: Pannello di truciolato
  en: Chipboard
synonyms:
  it: [tavole in truciolato, compensato]
  en: [particle board, plywood]
keywords:
  it: [truciolare, MDF, multistrato, OSB, masonite, formica, faesite]
  en: [MDF, OSB, hardboard, fibreboard, melamine board, pegboard]
frequency: 1
cases:
  - streamId: bulky
    steps: [remove-nails-screws]
    homePickup: true
    basis:
      source: cerroncino-2023
