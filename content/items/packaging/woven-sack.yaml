name:
  it: Sacco di rafia o iuta
  en: Woven sack
synonyms:
  it: [sacco di rafia]
  en: [woven plastic bag]
keywords:
  it: []
  en: [feed bag]
frequency: 1
cases:
  - when:
      it: Di plastica intrecciata
      en: Woven plastic
    qualifiers: [plastic]
    streamId: plastic-metal
    steps: [empty]
    basis:
      principle: plastic-packaging
  - when:
      it: Di iuta
      en: Jute
    qualifiers: [fabric]
    keywords:
      it: [sacco di iuta, juta]
      en: [burlap sack, hessian, jute]
    streamId: residual
    steps: [empty]
    basis:
      principle: no-separate-collection
