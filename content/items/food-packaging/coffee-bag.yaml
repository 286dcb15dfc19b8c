name:
  it: Pacchetto del caffè
  en: Coffee bag
synonyms:
  it: [busta del caffè, confezione del caffè]
  en: [coffee packet, coffee pouch]
keywords:
  it: [sacchetto del caffè, busta argentata]
  en: [foil-lined bag]
frequency: 3
cases:
  - streamId: plastic-metal
    steps: [shake-out-crumbs, read-pack-label]
    basis:
      principle: plastic-packaging
