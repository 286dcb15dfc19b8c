name:
  it: Hula hoop
  en: Hula hoop
synonyms:
  it: [cerchio da ginnastica]
  en: [gymnastics hoop]
keywords:
  it: [birilli, clavette]
  en: [skittles, juggling clubs]
frequency: 1
cases:
  - streamId: residual
    steps: [object-not-packaging, check-no-battery]
    basis:
      principle: plastic-object
