name:
  it: Biberon
  en: Baby bottle
synonyms:
  it: [poppatoio]
  en: [feeding bottle]
keywords:
  it: [tazza con beccuccio]
  en: [sippy cup]
frequency: 2
cases:
  - when:
      it: Di plastica
      en: Plastic
    qualifiers: [plastic]
    streamId: residual
    steps: [empty]
    basis:
      principle: plastic-object
  - when:
      it: Di vetro
      en: Glass
    qualifiers: [glass]
    streamId: residual
    steps: [wrap-sharp, not-glass]
    basis:
      principle: other-glass-ceramics
warnings: [not-packaging]
