name:
  it: Battipanni
  en: Carpet beater
synonyms:
  it: [battipanni per tappeti]
  en: [rug beater]
frequency: 1
cases:
  - when:
      it: Di plastica
      en: Plastic
    qualifiers: [plastic]
    streamId: residual
    steps: [object-not-packaging]
    basis:
      principle: plastic-object
  - when:
      it: Di vimini o legno
      en: Wicker or wood
    qualifiers: [wood]
    streamId: bulky
    steps: [donate]
    basis:
      principle: wood-metal-object
