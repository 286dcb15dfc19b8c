name:
  it: Vaso per piante
  en: Plant pot
synonyms:
  it: [fioriera, sottovaso]
  en: [flowerpot, planter]
keywords:
  it: [balconetta, portavaso, coprivaso]
  en: [window box, hanging basket]
frequency: 2
cases:
  - when:
      it: Di plastica, piccolo
      en: Plastic, small
    qualifiers: [plastic, small]
    keywords:
      it: [vaso di plastica]
      en: [plant saucer]
    streamId: residual
    steps: [shake-off-soil, not-packaging]
    basis:
      principle: plastic-object
  - when:
      it: Di terracotta, piccolo
      en: Terracotta, small
    qualifiers: [ceramic]
    keywords:
      it: [vaso di terracotta, vaso di coccio]
      en: [terracotta pot, clay flower pot]
    streamId: residual
    steps: [shake-off-soil, wrap-sharp]
    basis:
      principle: other-glass-ceramics
  - when:
      it: "Grande: plastica, legno, metallo"
      en: "Large: plastic, wood, metal"
    qualifiers: [large, wood, metal]
    streamId: bulky
    steps: [shake-off-soil]
    basis:
      principle: bulky-object
  - when:
      it: "Grande: terracotta o cemento"
      en: "Large: terracotta or concrete"
    keywords:
      it: [fioriera di cemento, orcio]
      en: [concrete planter]
    streamId: rubble
    steps: [shake-off-soil]
    basis:
      principle: rubble
