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
      it: Di plastica, vetro o ceramica
      en: Plastic, glass or ceramic
    qualifiers: [plastic, glass, crystal, ceramic]
    streamId: residual
    steps: [remove-food, wrap-if-shattered]
    basis:
      principle: no-separate-collection
  - when:
      it: Di metallo o legno
      en: Metal or wood
    qualifiers: [metal, wood]
    streamId: bulky
    steps: [remove-food]
    basis:
      principle: wood-metal-object
warnings: [not-packaging]
