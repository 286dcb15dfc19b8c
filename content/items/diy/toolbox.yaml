name:
  it: Cassetta degli attrezzi
  en: Toolbox
synonyms:
  it: [portautensili]
  en: [tool chest]
keywords:
  it: [valigetta del trapano, portaminuteria]
  en: [tool case, tackle box]
frequency: 1
cases:
  - when:
      it: Di plastica
      en: Plastic
    qualifiers: [plastic]
    streamId: bulky
    steps: [empty]
    basis:
      principle: hard-plastic-object
  - when:
      it: Di legno o metallo
      en: Wood or metal
    qualifiers: [wood, metal]
    streamId: bulky
    steps: [empty]
    basis:
      principle: wood-metal-object
warnings: [not-packaging]
