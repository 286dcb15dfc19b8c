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
      it: In vetro o ceramica
      en: Glass or ceramic
    qualifiers: [glass, ceramic, crystal]
    keywords:
      it: [vaso di cristallo, vaso di porcellana]
      en: [glass vase]
    streamId: residual
    steps: [not-glass, wrap-sharp, many-pieces-to-centre]
    basis:
      principle: other-glass-ceramics
  - when:
      it: In plastica
      en: Plastic
    qualifiers: [plastic]
    streamId: residual
    steps: [object-not-packaging]
    basis:
      principle: plastic-object
  - when:
      it: In legno o metallo
      en: Wood or metal
    qualifiers: [wood, metal]
    streamId: bulky
    steps: [donate]
    basis:
      principle: wood-metal-object
