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
  - streamId: residual
    steps: [remove-other-materials, oversize-to-centre]
    basis:
      principle: no-separate-collection
warnings: [cork-disputed]
