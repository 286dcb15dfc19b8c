name:
  it: Spugna da bagno
  en: Bath sponge
synonyms:
  it: [spugna per la doccia]
  en: [shower puff, loofah]
keywords:
  it: [guanto di crine, luffa, spugna di mare, spazzola per la schiena]
  en: [exfoliating mitt, sea sponge, back brush]
frequency: 2
cases:
  - streamId: residual
    steps: [wring-out]
    basis:
      principle: no-separate-collection
warnings: [not-packaging]
