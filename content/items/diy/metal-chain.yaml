name:
  it: Catena
  en: Chain
synonyms:
  it: [catena di ferro, cavo d'acciaio]
  en: [metal chain, steel cable]
keywords:
  it: [carrucola, paranco]
  en: [pulley, wire rope]
frequency: 1
cases:
  - streamId: bulky
    steps: [roll-and-tie]
    basis:
      principle: wood-metal-object
warnings: [not-packaging]
