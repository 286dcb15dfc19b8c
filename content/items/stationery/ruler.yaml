name:
  it: Righello
  en: Ruler
synonyms:
  it: [riga]
  en: []
keywords:
  it: [squadra da disegno, goniometro, squadretta, normografo, curvilinee]
  en: [set square, protractor, stencil]
frequency: 1
cases:
  - when:
      it: In plastica o piccolo
      en: Plastic or small
    qualifiers: [plastic, small]
    streamId: residual
    steps: [object-not-packaging]
    basis:
      principle: plastic-object
  - when:
      it: Lungo, in legno o metallo
      en: Long, wood or metal
    qualifiers: [wood, metal, large]
    streamId: bulky
    steps: [donate]
    basis:
      principle: wood-metal-object
