name:
  it: Cuscino
  en: Pillow
synonyms:
  it: [guanciale da letto, cuscino del letto]
  en: [cushion, bed pillow]
keywords:
  it: [cuscino di piume, cuscino in memory, cuscino da viaggio, cuscino per allattamento]
  en: [feather pillow, memory foam pillow, throw pillow, travel pillow, nursing pillow]
frequency: 1
cases:
  - when:
      it: Entra in un sacco
      en: Fits in a bin bag
    qualifiers: [small]
    streamId: residual
    steps:
      - it: Togli la federa.
        en: Take off the cover.
    basis:
      principle: no-separate-collection
  - when:
      it: Non entra in un sacco
      en: Too big for a bin bag
    qualifiers: [large]
    keywords:
      it: [cuscini del divano]
      en: [sofa cushions]
    streamId: bulky
    steps:
      - it: Togli la federa.
        en: Take off the cover.
    basis:
      principle: bulky-object
parts:
  - name:
      it: Federa pulita
      en: Clean cover
    streamId: clothes
    basis:
      principle: textiles
