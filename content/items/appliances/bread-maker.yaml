name:
  it: Macchina del pane
  en: Bread maker
synonyms:
  it: [macchina per panificare]
  en: [bread machine]
keywords:
  it: [yogurtiera, essiccatore, macchina per popcorn, macchina per zucchero filato]
  en: [yoghurt maker, dehydrator, popcorn maker, popcorn popper]
frequency: 1
cases:
  - streamId: electricals
    steps: [remove-food, unplug-wind-cable]
    basis:
      source: weekend-february-2026
