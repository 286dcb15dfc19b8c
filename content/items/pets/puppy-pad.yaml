name:
  it: Traversina per cani
  en: Puppy pad
synonyms:
  it: [tappetino igienico]
  en: [pee pad, training pad]
keywords:
  it: [pannolino per cani]
  en: [dog diaper]
frequency: 2
cases:
  - streamId: residual
    steps:
      - it: Ripiegala con il lato sporco all'interno.
        en: Fold it with the soiled side in.
    basis:
      principle: no-separate-collection
