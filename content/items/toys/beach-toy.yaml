name:
  it: Giochi da spiaggia
  en: Beach toys
synonyms:
  it: [secchiello e paletta, formine]
  en: [bucket and spade, sand toys]
keywords:
  it: [secchiello, frisbee]
  en: [frisbee, sand moulds]
frequency: 2
cases:
  - streamId: residual
    steps:
      - it: Scuoti via la sabbia.
        en: Shake off the sand.
    basis:
      source: sorting-guide-2019
warnings: [not-packaging]
