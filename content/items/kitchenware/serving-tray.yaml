name:
  it: Vassoio
  en: Serving tray
synonyms:
  it: [vassoio da portata]
  en: [tray]
keywords:
  it: [sottopiatto, alzata per dolci]
  en: [cake stand, charger plate]
frequency: 1
cases:
  - when:
      it: Di plastica
      en: Plastic
    qualifiers: [plastic]
    streamId: residual
    steps: [remove-food]
    basis:
      principle: plastic-object
  - when:
      it: Di metallo
      en: Metal
    qualifiers: [metal]
    streamId: bulky
    steps: [remove-food]
    basis:
      principle: wood-metal-object
  - when:
      it: Di legno
      en: Wood
    qualifiers: [wood]
    streamId: bulky
    steps: [remove-food]
    basis:
      principle: wood-metal-object
  - when:
      it: Di vetro o ceramica
      en: Glass or ceramic
    qualifiers: [glass, crystal, ceramic]
    streamId: residual
    steps: [wrap-if-shattered]
    basis:
      principle: other-glass-ceramics
warnings: [not-packaging]
