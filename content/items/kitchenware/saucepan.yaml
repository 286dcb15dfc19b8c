name:
  it: Pentola
  en: Saucepan
synonyms:
  it: [casseruola, tegame, pentolino]
  en: [cooking pot, pots and pans]
keywords:
  it: [pentolame, pentola di acciaio, pentola di alluminio, batteria di pentole, bollilatte, marmitta da cucina]
  en: [pot, cookware, stockpot, milk pan]
frequency: 2
cases:
  - streamId: bulky
    steps: [wipe-off-grease, donate]
    basis:
      principle: wood-metal-object
warnings: [not-packaging]
