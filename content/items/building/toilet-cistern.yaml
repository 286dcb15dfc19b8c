name:
  it: Cassetta di scarico
  en: Toilet cistern
synonyms:
  it: [sciacquone]
  en: [toilet tank]
frequency: 1
cases:
  - when:
      it: Di plastica
      en: Plastic
    qualifiers: [plastic]
    streamId: bulky
    steps: [drain-water]
    basis:
      principle: hard-plastic-object
  - when:
      it: Di ceramica
      en: Ceramic
    qualifiers: [ceramic]
    streamId: rubble
    steps: [drain-water]
    basis:
      principle: rubble
