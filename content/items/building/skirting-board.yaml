name:
  it: Battiscopa
  en: Skirting board
synonyms:
  it: [zoccolino]
  en: [baseboard]
keywords:
  it: [coprifilo]
  en: [moulding, wood trim]
frequency: 1
cases:
  - when:
      it: Di legno o metallo
      en: Wood or metal
    qualifiers: [wood, metal]
    streamId: bulky
    steps: [tie-in-bundles, remove-nails-screws]
    basis:
      principle: wood-metal-object
  - when:
      it: Di plastica
      en: Plastic
    qualifiers: [plastic]
    streamId: bulky
    steps: [tie-in-bundles]
    basis:
      principle: hard-plastic-object
  - when:
      it: Di ceramica o marmo
      en: Ceramic or marble
    qualifiers: [ceramic]
    streamId: rubble
    steps: [sturdy-sacks]
    basis:
      principle: rubble
