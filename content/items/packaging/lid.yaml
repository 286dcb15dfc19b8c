name:
  it: Coperchio
  en: Lid
synonyms:
  it: [coperchio di una confezione]
  en: [container lid]
frequency: 3
cases:
  - when:
      it: Di metallo, di un barattolo
      en: Metal, from a jar
    qualifiers: [metal]
    streamId: plastic-metal
    steps: [detach-from-pack]
    basis:
      source: ama-packaging
  - when:
      it: Di plastica, di una confezione
      en: Plastic, from a pack
    qualifiers: [plastic]
    streamId: plastic-metal
    steps: [detach-from-pack]
    basis:
      principle: plastic-packaging
  - when:
      it: Di vetro o ceramica
      en: Glass or ceramic
    qualifiers: [glass, crystal, ceramic]
    streamId: residual
    steps: [wrap-if-shattered]
    basis:
      principle: other-glass-ceramics
