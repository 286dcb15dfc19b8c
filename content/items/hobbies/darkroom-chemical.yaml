name:
  it: Liquidi per sviluppo fotografico
  en: Darkroom chemicals
synonyms:
  it: [acidi fotografici, fissaggio fotografico]
  en: [photographic chemicals, photo developer]
keywords:
  it: [camera oscura]
  en: [photo fixer]
frequency: 1
cases:
  - streamId: hazardous
    steps: [keep-closed, never-mix]
    basis:
      principle: household-chemicals
warnings: [never-drain]
