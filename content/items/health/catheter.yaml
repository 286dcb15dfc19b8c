name:
  it: Catetere
  en: Catheter
synonyms:
  it: [catetere vescicale]
  en: [urinary catheter]
keywords:
  it: [sacca per urine, sacca per stomia, sondino, sacca di drenaggio]
  en: [urine bag, ostomy bag, colostomy bag, feeding tube]
frequency: 2
cases:
  - streamId: residual
    steps:
      - it: Se c'è una sacca, svuotala nel WC.
        en: Empty any bag into the toilet.
      - close-in-bag
    basis:
      principle: no-separate-collection
warnings: [not-a-medicine]
