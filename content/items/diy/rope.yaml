name:
  it: Corda
  en: Rope
synonyms:
  it: [fune, cima]
  en: [nylon rope]
keywords:
  it: [cordino, corda elastica, cinghia fermacarico, corda da arrampicata, cordame, cinghia della tapparella]
  en: [bungee cord, ratchet strap, climbing rope, paracord]
frequency: 1
cases:
  - streamId: residual
    steps: [roll-and-tie]
    basis:
      principle: no-separate-collection
