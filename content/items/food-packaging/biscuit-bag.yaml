name:
  it: Sacchetto dei biscotti
  en: Biscuit bag
synonyms:
  it: [busta dei biscotti, pacco dei biscotti]
  en: [biscuit packet, cookie bag]
keywords:
  it: [confezione dei biscotti, Mulino Bianco, sacchetto dei frollini]
  en: []
frequency: 3
cases:
  - when:
      it: "Etichetta: raccolta carta"
      en: Labelled as paper
    qualifiers: [paper]
    streamId: paper
    steps:
      - it: Leggi l'etichetta e scuoti via le briciole.
        en: Read the label and shake out the crumbs.
    basis:
      principle: clean-paper
  - when:
      it: "Etichetta: raccolta plastica"
      en: Labelled as plastic
    qualifiers: [plastic]
    streamId: plastic-metal
    steps: [shake-out-crumbs]
    basis:
      principle: plastic-packaging
  - when:
      it: Multistrato senza indicazioni
      en: Layered, with no label
    qualifiers: [coated]
    streamId: residual
    steps: [shake-out-crumbs]
    basis:
      principle: no-separate-collection
