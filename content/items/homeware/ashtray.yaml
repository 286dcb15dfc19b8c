name:
  it: Posacenere
  en: Ashtray
synonyms:
  it: [portacenere]
  en: [ash tray]
frequency: 1
cases:
  - when:
      it: In vetro o ceramica
      en: Glass or ceramic
    qualifiers: [glass, ceramic, crystal]
    streamId: residual
    steps: [not-glass, wrap-sharp, many-pieces-to-centre]
    basis:
      principle: other-glass-ceramics
  - when:
      it: In plastica o metallo
      en: Plastic or metal
    qualifiers: [plastic, metal]
    streamId: residual
    steps: [object-not-packaging]
    basis:
      principle: no-separate-collection
