name:
  it: Pietre
  en: Stone
synonyms:
  it: [sassi, marmo, ghiaia]
  en: [rocks, marble slab, gravel]
keywords:
  it: [travertino, granito, tufo, peperino, ciottoli, brecciolino, davanzale, autobloccanti, sampietrini, lastra di marmo]
  en: [granite, pebbles, paving stones, pavers, patio slab, cobblestones]
frequency: 1
cases:
  - streamId: rubble
    steps: [sturdy-sacks]
    basis:
      principle: rubble
