name:
  it: Silicone sigillante
  en: Sealant
synonyms:
  it: [cartuccia di silicone, sigillante]
  en: [caulk, silicone sealant]
keywords:
  it: [tubo di silicone, sigillante acrilico]
  en: [caulking tube, mastic]
frequency: 1
cases:
  - when:
      it: Con prodotto dentro
      en: With product left
    qualifiers: [full]
    streamId: hazardous
    steps: [keep-closed]
    basis:
      principle: household-chemicals
  - when:
      it: Contenitore vuoto
      en: Empty container
    qualifiers: [empty]
    streamId: plastic-metal
    steps: [only-if-empty, hazard-symbol-doubt]
    basis:
      principle: plastic-packaging
  - when:
      it: Strisce secche rimosse
      en: Dried strips pulled off
    keywords:
      it: [silicone secco]
      en: [dried caulk]
    streamId: residual
    steps: [bag-small-pieces]
    basis:
      principle: no-separate-collection
