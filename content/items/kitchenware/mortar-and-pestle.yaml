name:
  it: Mortaio
  en: Mortar and pestle
synonyms:
  it: [pestello]
  en: [pestle]
frequency: 1
cases:
  - when:
      it: Di marmo o pietra
      en: Marble or stone
    streamId: rubble
    steps: [donate]
    basis:
      principle: rubble
  - when:
      it: Di vetro o ceramica
      en: Glass or ceramic
    qualifiers: [glass, crystal, ceramic]
    streamId: residual
    steps: [wrap-if-shattered]
    basis:
      principle: other-glass-ceramics
  - when:
      it: Di legno
      en: Wood
    qualifiers: [wood]
    streamId: bulky
    steps: [remove-food]
    basis:
      principle: wood-metal-object
