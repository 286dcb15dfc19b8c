name:
  it: Padella per ammalati
  en: Bedpan
synonyms:
  it: [padella da letto]
  en: [bed pan]
keywords:
  it: [pappagallo per urina, orinale, vaso da notte]
  en: [urinal bottle, chamber pot]
frequency: 1
cases:
  - streamId: residual
    steps: [empty-rinse]
    basis:
      principle: plastic-object
warnings: [not-packaging]
