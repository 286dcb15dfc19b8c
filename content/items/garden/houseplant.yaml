name:
  it: Pianta
  en: Plant
synonyms:
  it: [pianta d'appartamento, pianta secca, piantina]
  en: [houseplant, dead plant, potted plant]
keywords:
  it: [gerani, orchidea, cactus, pianta grassa, ciclamino, stella di Natale, bonsai, bulbi, ficus, pianta in vaso]
  en: [orchid, cactus, succulent, poinsettia, geranium, flower bulbs, seedlings]
frequency: 2
cases:
  - when:
      it: Piccola
      en: Small
    qualifiers: [small]
    streamId: organic
    steps:
      - it: Togli il vaso e scuoti via la terra.
        en: Take off the pot and shake off the soil.
    basis:
      principle: leaves-flowers
  - when:
      it: Grande o legnosa
      en: Large or woody
    qualifiers: [large]
    streamId: garden
    steps:
      - it: Togli il vaso e scuoti via la terra.
        en: Take off the pot and shake off the soil.
    basis:
      principle: garden-waste
