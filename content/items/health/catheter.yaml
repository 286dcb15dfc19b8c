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
      - it: Svuota la sacca nel WC.
        en: Empty the bag into the toilet.
      - close-in-bag
    basis:
      principle: no-separate-collection
warnings: [not-a-medicine]
