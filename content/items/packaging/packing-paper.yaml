name:
  it: Carta da pacchi
  en: Packing paper
synonyms:
  it: [carta da imballaggio, carta kraft]
  en: [brown paper, kraft paper]
keywords:
  it: [carta di riempimento]
  en: [parcel paper, paper padding]
frequency: 2
cases:
  - streamId: paper
    steps:
      - remove-tape
      - it: Piegala invece di appallottolarla.
        en: Fold it instead of scrunching it.
    basis:
      source: new-year-tips-2018
