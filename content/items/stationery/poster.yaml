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
  - when:
      it: Di carta
      en: Paper
    qualifiers: [paper]
    streamId: paper
    steps: [remove-tape]
    basis:
      source: paginebianche-guide
  - when:
      it: Plastificato
      en: Laminated
    qualifiers: [coated, plastic]
    keywords:
      it: [striscione in PVC]
      en: [vinyl banner]
    streamId: residual
    steps: [not-paper]
    basis:
      source: christmas-tips-2012
