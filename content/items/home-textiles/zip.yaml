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
    steps: [no-need-to-dismantle]
    basis:
      principle: no-separate-collection
warnings: [not-packaging]
