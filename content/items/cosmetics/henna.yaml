name:
  it: Henné
  en: Henna
synonyms:
  it: [tinta vegetale]
  en: [henna paste]
frequency: 1
cases:
  - streamId: residual
    steps: [close-in-bag]
    basis:
      principle: no-separate-collection
parts: [card-box]
warnings: [never-drain]
