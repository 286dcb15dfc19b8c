name:
  it: Materassino gonfiabile
  en: Air bed
synonyms:
  it: [materassino, braccioli, salvagente]
  en: [air mattress, lilo, pool float]
keywords:
  it: [gonfiabile, ciambella gonfiabile]
  en: [inflatable, armbands, swim ring]
frequency: 2
cases:
  - when:
      it: Entra in un sacco
      en: Fits in a bin bag
    qualifiers: [small]
    streamId: residual
    steps: [deflate]
    basis:
      principle: plastic-object
  - when:
      it: Non entra in un sacco
      en: Too big for a bin bag
    qualifiers: [large]
    keywords:
      it: [canotto, castello gonfiabile]
      en: [inflatable dinghy, bouncy castle]
    streamId: bulky
    steps: [deflate]
    basis:
      principle: bulky-object
  - when:
      it: Con pompa elettrica integrata
      en: With a built-in electric pump
    qualifiers: [electric]
    streamId: electricals
    steps: [deflate]
    basis:
      principle: electrical
warnings: [not-packaging]
