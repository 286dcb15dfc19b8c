name:
  it: Busta della pasta
  en: Pasta bag
synonyms:
  it: [pacco della pasta, confezione della pasta]
  en: [pasta packet]
keywords:
  it: [sacchetto del riso, busta dei legumi, sacchetto dei cereali]
  en: [rice bag, cereal liner, noodle packet]
frequency: 3
cases:
  - when:
      it: Di plastica
      en: Plastic
    qualifiers: [plastic]
    streamId: plastic-metal
    steps: [shake-out-crumbs]
    basis:
      source: ama-packaging
  - when:
      it: Di carta pulita
      en: Clean paper
    qualifiers: [paper]
    streamId: paper
    steps: [shake-out-crumbs]
    basis:
      principle: clean-paper
