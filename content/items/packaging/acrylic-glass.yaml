name:
  it: Plexiglas
  en: Acrylic glass
synonyms:
  it: [plexiglass, metacrilato]
  en: [Perspex, plexiglass]
keywords:
  it: [policarbonato]
  en: [acrylic sheet, polycarbonate]
frequency: 1
cases:
  - when:
      it: Entra nel sacchetto
      en: Fits in a bin bag
    qualifiers: [small]
    streamId: residual
    steps: [wrap-sharp]
    basis:
      principle: plastic-object
  - when:
      it: Non entra nel sacchetto
      en: Too big for a bag
    qualifiers: [large]
    streamId: bulky
    steps: [wrap-sharp]
    basis:
      principle: hard-plastic-object
warnings: [not-glass, not-packaging]
