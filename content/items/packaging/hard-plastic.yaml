name:
  it: Plastica dura
  en: Hard plastic
synonyms:
  it: [oggetti in plastica dura, plastica rigida]
  en: [rigid plastic, plastic object]
keywords:
  it: [oggetto di plastica, Moplen, bachelite, ABS, oggetto di resina]
  en: [Bakelite, ABS, resin object]
frequency: 2
cases:
  - when:
      it: Oggetto voluminoso
      en: Bulky object
    qualifiers: [large]
    streamId: bulky
    steps: [remove-other-materials]
    basis:
      source: weekend-february-2026
  - when:
      it: Entra nel sacchetto
      en: Fits in a bin bag
    qualifiers: [small]
    streamId: residual
    steps: [remove-other-materials]
    basis:
      principle: plastic-object
warnings: [not-packaging]
