name:
  it: Scatola di latta
  en: Biscuit tin
synonyms:
  it: [scatola di metallo, latta dei biscotti]
  en: [cookie tin, metal box]
keywords:
  it: [scatolina delle mentine, latta del tè]
  en: [sweet tin, tea caddy, mint tin]
frequency: 2
cases:
  - streamId: plastic-metal
    steps:
      - it: Togli pirottini e briciole.
        en: Take out paper cases and crumbs.
    basis:
      source: christmas-tips-2012
