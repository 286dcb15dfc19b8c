name:
  it: Blister dei medicinali
  en: Medicine blister pack
synonyms:
  it: [blister, blister delle pastiglie]
  en: [blister pack, pill strip]
keywords:
  it: [blister dei farmaci]
  en: [pill packet]
frequency: 3
cases:
  - when:
      it: Vuoto
      en: Empty
    qualifiers: [empty]
    streamId: plastic-metal
    steps:
      - it: Controlla che non restino compresse.
        en: Check that no tablets are left.
    basis:
      source: corepla-2019
  - when:
      it: Con compresse dentro
      en: With tablets left
    qualifiers: [full]
    streamId: medicines
    steps: [keep-blister]
    basis:
      source: medicines-2025
parts: [box-and-leaflet]
