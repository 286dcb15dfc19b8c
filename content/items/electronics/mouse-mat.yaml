name:
  it: Tappetino del mouse
  en: Mouse mat
synonyms:
  it: [mousepad, sottomano]
  en: [mouse pad, desk mat]
keywords:
  it: [poggiapolsi]
  en: [wrist rest, desk blotter]
frequency: 1
cases:
  - streamId: residual
    steps: [object-not-packaging]
    basis:
      principle: no-separate-collection
