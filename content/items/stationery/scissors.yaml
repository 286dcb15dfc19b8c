name:
  it: Forbici
  en: Scissors
synonyms:
  it: [forbici da carta]
  en: [paper scissors]
keywords:
  it: [tagliacarte]
  en: [letter opener]
frequency: 1
cases:
  - when:
      it: Piccole
      en: Small
    qualifiers: [small]
    streamId: residual
    steps: [wrap-sharp]
    basis:
      principle: no-separate-collection
  - when:
      it: Grandi, in metallo
      en: Large, made of metal
    qualifiers: [large]
    keywords:
      it: [forbici da sarto, taglierina]
      en: [paper cutter, guillotine]
    streamId: bulky
    steps: [wrap-sharp]
    basis:
      principle: wood-metal-object
warnings: [not-packaging]
