name:
  it: Formine per biscotti
  en: Biscuit cutter
synonyms:
  it: [tagliabiscotti, coppapasta]
  en: [cookie cutter, pastry ring]
keywords:
  it: [stampo per ravioli]
  en: [ravioli stamp]
frequency: 1
cases:
  - streamId: residual
    steps: [wrap-sharp]
    basis:
      principle: no-separate-collection
warnings: [not-packaging]
