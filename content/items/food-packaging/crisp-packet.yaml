name:
  it: Sacchetto delle patatine
  en: Crisp packet
synonyms:
  it: [busta delle patatine, pacchetto di patatine]
  en: [chip bag, snack bag]
keywords:
  it: [busta dei salatini, sacchetto della frutta secca, busta dei taralli]
  en: [crisp bag, pretzel bag, nut packet]
frequency: 3
cases:
  - streamId: plastic-metal
    steps: [shake-out-crumbs]
    basis:
      source: ama-packaging
