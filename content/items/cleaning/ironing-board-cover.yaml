name:
  it: Copriasse da stiro
  en: Ironing board cover
synonyms:
  it: [telo da stiro]
  en: [ironing pad]
frequency: 1
cases:
  - streamId: residual
    steps: [roll-and-tie]
    basis:
      principle: no-separate-collection
