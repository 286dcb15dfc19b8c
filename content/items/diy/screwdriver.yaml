name:
  it: Cacciavite
  en: Screwdriver
synonyms:
  it: [giravite]
  en: [Phillips screwdriver]
frequency: 1
cases:
  - when:
      it: Di dimensioni normali
      en: Full-size
    qualifiers: [large]
    streamId: bulky
    steps: [donate]
    basis:
      principle: wood-metal-object
  - when:
      it: Tascabile
      en: Pocket-size
    qualifiers: [small]
    keywords:
      it: [cacciavite di precisione]
      en: [precision screwdriver]
    streamId: residual
    steps: [wrap-sharp]
    basis:
      principle: no-separate-collection
warnings: [not-packaging]
