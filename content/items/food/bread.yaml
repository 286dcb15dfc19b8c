name:
  it: Pane
  en: Bread
synonyms:
  it: [pane raffermo, pane secco]
  en: [stale bread, bread crusts]
keywords:
  it: [pane ammuffito, briciole, mollica, pangrattato, panino, tramezzino, rosetta, pancarrè, piadina, ciriola]
  en: [mouldy bread, crumbs, breadcrumbs, sandwich, toast, bagel, bun, tortilla, loaf]
frequency: 3
cases:
  - streamId: organic
    steps: [remove-packaging]
    basis:
      source: ama-organic
