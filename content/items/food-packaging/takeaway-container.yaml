name:
  it: Contenitore da asporto
  en: Takeaway container
synonyms:
  it: [vaschetta da asporto, contenitore take away]
  en: [takeout container, to-go box]
keywords:
  it: [vaschetta del sushi, ciotola del poke, vaschetta della rosticceria]
  en: [sushi tray, poke bowl, doggy bag]
frequency: 3
cases:
  - when:
      it: Di plastica
      en: Plastic
    qualifiers: [plastic, polystyrene]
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
