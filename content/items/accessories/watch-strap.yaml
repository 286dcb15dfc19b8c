name:
  it: Cinturino dell'orologio
  en: Watch strap
synonyms:
  it: [cinturino]
  en: [watch band]
frequency: 1
cases:
  - streamId: residual
    steps:
      - it: Staccalo dall'orologio.
        en: Take it off the watch.
    basis:
      principle: no-separate-collection
warnings: [not-packaging]
