name:
  it: Recinzione
  en: Fence
synonyms:
  it: [staccionata, rete metallica, steccato]
  en: [fencing, wire mesh]
keywords:
  it: [paletti, graticcio, grigliato, cannicciato, arelle, palo]
  en: [chicken wire, chain link, fence post, trellis, lattice, tomato cage, garden stake]
frequency: 1
cases:
  - streamId: bulky
    steps:
      - tie-in-bundles
      - it: Se ci sono pali, togli il cemento.
        en: Knock the concrete off any posts.
    homePickup: true
    basis:
      principle: wood-metal-object
