name:
  it: Bacinella
  en: Washing-up bowl
synonyms:
  it: [catino]
  en: [plastic basin, dishpan]
frequency: 1
cases:
  - when:
      it: Entra in un sacco
      en: Fits in a bin bag
    qualifiers: [small]
    streamId: residual
    steps: [empty]
    basis:
      source: minimo-impatto-2009
  - when:
      it: Non entra in un sacco
      en: Too big for a bin bag
    qualifiers: [large]
    keywords:
      it: [tinozza, mastello, bagnarola]
      en: [washtub]
    streamId: bulky
    steps: [empty]
    basis:
      principle: hard-plastic-object
warnings: [not-packaging]
