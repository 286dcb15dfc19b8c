name:
  it: Biberon
  en: Baby bottle
synonyms:
  it: [poppatoio]
  en: [feeding bottle]
keywords:
  it: [tazza con beccuccio]
  en: [sippy cup]
frequency: 2
cases:
  - streamId: residual
    steps: [empty, wrap-if-shattered]
    basis:
      principle: no-separate-collection
warnings: [not-packaging, not-glass]
