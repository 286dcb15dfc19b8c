name:
  it: Costruzioni
  en: Building blocks
synonyms:
  it: [mattoncini]
  en: [toy bricks]
keywords:
  it: [Lego, Duplo, chiodini Quercetti]
  en: [Lego, Duplo, Mega Bloks]
frequency: 1
cases:
  - when:
      it: Di plastica
      en: Plastic
    qualifiers: [plastic]
    streamId: residual
    steps:
      - donate
      - it: "Tieni da parte motori e luci: sono rifiuti elettrici."
        en: "Set aside motors and lights: they are electrical waste."
    basis:
      source: sorting-guide-2019
  - when:
      it: Di legno o metallo
      en: Wood or metal
    qualifiers: [wood, metal]
    keywords:
      it: [Meccano]
      en: [Meccano]
    streamId: bulky
    steps: [donate]
    basis:
      principle: wood-metal-object
warnings: [not-packaging]
