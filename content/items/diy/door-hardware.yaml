name:
  it: Maniglia
  en: Door handle
synonyms:
  it: [serratura, cardine, pomello]
  en: [doorknob, door lock, hinge]
keywords:
  it: [chiavistello, catenaccio, cerniera per mobili, staffa, cilindro della serratura, spioncino]
  en: [deadbolt, latch, bracket, drawer runner, door knocker]
frequency: 1
cases:
  - when:
      it: Meccanica
      en: Mechanical
    qualifiers: [manual, metal]
    streamId: bulky
    steps: [bag-small-pieces]
    basis:
      principle: wood-metal-object
  - when:
      it: A corrente o a batteria
      en: Mains or battery powered
    qualifiers: [electric]
    keywords:
      it: [serratura elettronica]
      en: [smart lock]
    streamId: electricals
    steps: [remove-batteries]
    basis:
      principle: electrical
warnings: [not-packaging]
