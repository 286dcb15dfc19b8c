name:
  it: Pelliccia
  en: Fur coat
synonyms:
  it: [cappotto di pelliccia]
  en: [faux fur]
keywords:
  it: [montone, visone, ecopelliccia]
  en: [sheepskin coat, mink]
frequency: 1
cases:
  - streamId: clothes
    steps: [donate, clean-dry-bag]
    basis:
      source: weekend-march-2026
