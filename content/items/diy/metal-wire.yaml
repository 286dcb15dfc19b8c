name:
  it: Filo di ferro
  en: Metal wire
synonyms:
  it: [fil di ferro, filo zincato]
  en: [binding wire]
frequency: 1
cases:
  - when:
      it: Pochi pezzi
      en: A few pieces
    qualifiers: [small]
    streamId: residual
    steps:
      - it: Piega le punte verso l'interno.
        en: Bend the ends inwards.
    basis:
      principle: no-separate-collection
  - when:
      it: Rotoli e matasse
      en: Rolls and coils
    qualifiers: [large]
    keywords:
      it: [filo spinato]
      en: [barbed wire]
    streamId: bulky
    steps: [roll-and-tie, wrap-sharp]
    basis:
      principle: wood-metal-object
warnings: [not-packaging]
