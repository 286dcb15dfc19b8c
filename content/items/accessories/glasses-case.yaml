name:
  it: Custodia per occhiali
  en: Glasses case
synonyms:
  it: [portaocchiali, astuccio degli occhiali]
  en: [spectacle case, eyeglass case]
frequency: 1
cases:
  - streamId: residual
    steps: [donate]
    basis:
      principle: no-separate-collection
warnings: [not-packaging]
