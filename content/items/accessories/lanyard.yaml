name:
  it: Laccetto portabadge
  en: Lanyard
synonyms:
  it: [portabadge]
  en: [badge holder]
keywords:
  it: [etichetta per bagagli, braccialetto di silicone, spilletta]
  en: [luggage tag, wristband, pin badge, name tag]
frequency: 1
cases:
  - streamId: residual
    steps:
      - it: Togli il tesserino.
        en: Take out the pass.
    basis:
      principle: no-separate-collection
warnings: [not-packaging]
