name:
  it: Tappo di sughero
  en: Wine cork
synonyms:
  it: [turacciolo, tappo del vino]
  en: [cork stopper, bottle cork]
keywords:
  it: [tappo dello spumante]
  en: [champagne cork, natural cork]
frequency: 3
cases:
  - streamId: residual
    steps:
      - it: Togli gabbietta e capsula di metallo.
        en: Take off any wire cage and foil.
    basis:
      source: new-year-tips-2018
warnings: [cork-disputed]
