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
      it: Di legno, metallo o plastica
      en: Wood, metal or plastic
    qualifiers: [wood, metal, plastic]
    streamId: bulky
    steps: [tie-in-bundles, remove-nails-screws]
    basis:
      principle: bulky-object
  - when:
      it: Di ceramica o marmo
      en: Ceramic or marble
    qualifiers: [ceramic]
    streamId: rubble
    steps: [sturdy-sacks]
    basis:
      principle: rubble
