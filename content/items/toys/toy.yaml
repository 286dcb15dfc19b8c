name:
  it: Giocattolo
  en: Toy
synonyms:
  it: [gioco, giochino]
  en: [children's toy]
keywords:
  it: [balocco, giocarello]
  en: [plaything, bath toy]
frequency: 2
cases:
  - when:
      it: Di plastica, senza pile
      en: Plastic, no batteries
    qualifiers: [plastic, rubber, small]
    keywords:
      it: [giocattoli di plastica]
      en: [plastic toy]
    streamId: residual
    steps: [check-no-battery, donate]
    basis:
      source: sorting-guide-2019
  - when:
      it: A corrente o a batteria
      en: Mains or battery powered
    qualifiers: [electric]
    keywords:
      it: [giocattolo elettronico, gioco sonoro, Sapientino, Tamagotchi, Furby]
      en: [electronic toy, talking toy, Tamagotchi]
    streamId: electricals
    steps: [remove-batteries, small-device-take-back]
    basis:
      principle: electrical
  - when:
      it: Non entra in un sacco
      en: Too big for a bin bag
    qualifiers: [large]
    streamId: bulky
    steps: [take-apart]
    basis:
      principle: bulky-object
  - when:
      it: Di legno o metallo
      en: Wood or metal
    qualifiers: [wood, metal]
    keywords:
      it: [giocattolo di legno, giocattolo di latta]
      en: [wooden toy, tin toy]
    streamId: bulky
    steps: [donate]
    basis:
      principle: wood-metal-object
warnings: [not-packaging]
