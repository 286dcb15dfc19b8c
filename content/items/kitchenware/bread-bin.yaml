name:
  it: Portapane
  en: Bread bin
synonyms:
  it: [cestino del pane]
  en: [bread box, bread basket]
frequency: 1
cases:
  - when:
      it: Di metallo o legno
      en: Metal or wood
    qualifiers: [wood, metal]
    streamId: bulky
    steps: [shake-out-crumbs]
    basis:
      principle: wood-metal-object
  - when:
      it: Di plastica
      en: Plastic
    qualifiers: [plastic]
    streamId: residual
    steps: [shake-out-crumbs]
    basis:
      principle: plastic-object
