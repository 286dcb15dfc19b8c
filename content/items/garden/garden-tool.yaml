name:
  it: Attrezzi da giardino
  en: Garden tool
synonyms:
  it: [pala, rastrello, zappa]
  en: [shovel, rake, spade]
keywords:
  it: [vanga, badile, piccone, forcone, trapiantatore]
  en: [hoe, pitchfork, pickaxe, snow shovel, garden fork]
frequency: 1
cases:
  - streamId: bulky
    steps: [shake-off-soil, wrap-sharp]
    basis:
      principle: wood-metal-object
warnings: [not-packaging]
