name:
  it: Sughero
  en: Cork
synonyms:
  it: [oggetti di sughero]
  en: [cork objects]
keywords:
  it: [foglio di sughero]
  en: [cork sheet]
frequency: 1
cases:
  - when:
      it: Entra nel sacchetto
      en: Fits in a bin bag
    qualifiers: [small]
    streamId: residual
    steps: [remove-other-materials]
    basis:
      principle: no-separate-collection
  - when:
      it: Non entra nel sacchetto
      en: Too big for a bag
    qualifiers: [large]
    streamId: bulky
    steps: [remove-other-materials]
    basis:
      principle: bulky-object
warnings: [cork-disputed]
