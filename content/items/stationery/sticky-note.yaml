name:
  it: Post-it
  en: Sticky note
synonyms:
  it: [foglietto adesivo]
  en: [Post-it]
keywords:
  it: [memo]
  en: [memo]
frequency: 2
cases:
  - streamId: paper
    steps: [clean-dry-paper]
    basis:
      principle: clean-paper
