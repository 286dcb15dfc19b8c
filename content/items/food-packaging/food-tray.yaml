name:
  it: Vaschetta per alimenti
  en: Food tray
synonyms:
  it: [vaschetta]
  en: [tub]
keywords:
  it: [vaschetta dei piatti pronti]
  en: [ready meal tray, microwave tray, frozen dinner tray]
frequency: 3
cases:
  - when:
      it: Di plastica
      en: Plastic
    qualifiers: [plastic]
    streamId: plastic-metal
    steps: [remove-food]
    basis:
      source: perseidi-blog
  - when:
      it: Di alluminio
      en: Aluminium
    qualifiers: [metal]
    streamId: plastic-metal
    steps: [remove-food]
    basis:
      source: ama-packaging
  - when:
      it: Di carta pulita
      en: Clean paper
    qualifiers: [paper]
    streamId: paper
    steps: [remove-food, soiled-is-organic]
    basis:
      source: paper-campaign-2024
  - when:
      it: Con marchio compostabile
      en: Certified compostable
    qualifiers: [compostable]
    streamId: organic
    steps: [check-compostable-mark]
    basis:
      source: biorepack
