name:
  it: Molletta da bucato
  en: Clothes peg
synonyms:
  it: [molletta, molletta per panni]
  en: [clothespin, peg]
keywords:
  it: [molletta di legno, molletta di plastica]
  en: [wooden peg, clothes pin]
frequency: 2
cases:
  - streamId: residual
    steps: [object-not-packaging]
    basis:
      principle: no-separate-collection
