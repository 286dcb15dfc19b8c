name:
  it: Rotella tagliapizza
  en: Pizza cutter
synonyms:
  it: [tagliapizza, rotella tagliapasta]
  en: [pizza wheel, pastry wheel]
frequency: 1
cases:
  - streamId: residual
    steps: [wrap-sharp]
    basis:
      principle: no-separate-collection
warnings: [not-packaging]
