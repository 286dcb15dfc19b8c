name:
  it: Manifesto
  en: Poster
synonyms:
  it: [poster, locandina]
  en: [playbill]
keywords:
  it: [cartellone]
  en: [placard]
frequency: 1
cases:
  - streamId: paper
    steps: [remove-tape]
    basis:
      source: paginebianche-guide
warnings: [coated-is-residual]
