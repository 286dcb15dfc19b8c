name:
  it: Albero di Natale
  en: Christmas tree
synonyms:
  it: [alberello di Natale]
  en: [Xmas tree]
frequency: 1
cases:
  - when:
      it: Artificiale
      en: Artificial
    qualifiers: [artificial, plastic]
    keywords:
      it: [albero di Natale artificiale]
      en: [artificial Christmas tree]
    streamId: bulky
    steps: [remove-decorations, take-apart]
    basis:
      source: televideo-christmas
  - when:
      it: Vero
      en: Real
    qualifiers: [natural]
    keywords:
      it: [albero di Natale naturale, abete]
      en: [real Christmas tree, fir tree]
    streamId: garden
    steps:
      - remove-decorations
      - it: Durante la campagna di gennaio lo ritirano i centri di raccolta.
        en: Collection centres take it during the January campaign.
    basis:
      source: christmas-trees-2025
  - when:
      it: Con luci incorporate
      en: With built-in lights
    qualifiers: [electric]
    keywords:
      it: [albero in fibra ottica]
      en: [pre-lit tree]
    streamId: electricals
    steps: [take-apart]
    basis:
      principle: electrical
