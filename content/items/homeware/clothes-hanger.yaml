name:
  it: Gruccia
  en: Clothes hanger
synonyms:
  it: [stampella per abiti, appendiabiti]
  en: [hanger, coat hanger]
keywords:
  it: [stampella, ometto, appendino]
  en: [coathanger]
frequency: 2
cases:
  - when:
      it: In plastica
      en: Plastic
    qualifiers: [plastic]
    streamId: plastic-metal
    steps:
      - it: Il gancio di metallo può restare.
        en: The metal hook can stay on.
    basis:
      source: corepla-hangers-2015
  - when:
      it: In legno o metallo
      en: Wood or metal
    qualifiers: [wood, metal]
    keywords:
      it: [gruccia della tintoria]
      en: [wire hanger]
    streamId: bulky
    steps:
      - it: Lega insieme le grucce.
        en: Tie the hangers together.
      - it: Quelle di fil di ferro puoi offrirle a una tintoria.
        en: You can offer wire ones to a dry cleaner.
    basis:
      principle: wood-metal-object
