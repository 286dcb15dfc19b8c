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
  - streamId: residual
    steps: [object-not-packaging, oversize-to-centre]
    basis:
      principle: no-separate-collection
