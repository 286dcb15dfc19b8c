name:
  it: Cerniera lampo
  en: Zip
synonyms:
  it: [zip, chiusura lampo, cerniera]
  en: [zipper]
keywords:
  it: [velcro]
  en: [Velcro]
frequency: 1
cases:
  - streamId: residual
    steps: [object-not-packaging]
    basis:
      principle: no-separate-collection
