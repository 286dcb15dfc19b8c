name:
  it: Vaso per fiori recisi
  en: Vase
synonyms:
  it: [portafiori, vaso decorativo]
  en: [flower vase]
keywords:
  it: [anfora, centrotavola]
  en: [urn, centrepiece]
frequency: 1
cases:
  - when:
      it: Di vetro, ceramica o plastica
      en: Glass, ceramic or plastic
    qualifiers: [glass, ceramic, crystal, plastic]
    keywords:
      it: [vaso di cristallo, vaso di porcellana]
      en: [glass vase]
    streamId: residual
    steps: [wrap-if-shattered, many-pieces-to-centre]
    basis:
      principle: no-separate-collection
  - when:
      it: Di metallo o legno
      en: Metal or wood
    qualifiers: [wood, metal]
    streamId: bulky
    steps: [donate]
    basis:
      principle: wood-metal-object
warnings: [not-glass]
