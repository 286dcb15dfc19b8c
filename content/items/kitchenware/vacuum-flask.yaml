name:
  it: Thermos
  en: Vacuum flask
synonyms:
  it: [termos, bottiglia termica]
  en: [Thermos, travel mug]
keywords:
  it: [tazza termica]
  en: [flask, insulated bottle]
frequency: 1
cases:
  - when:
      it: Di acciaio
      en: Steel
    qualifiers: [metal]
    streamId: bulky
    steps: [empty]
    basis:
      principle: wood-metal-object
  - when:
      it: Di plastica, interno in vetro
      en: Plastic, glass-lined
    qualifiers: [plastic, glass]
    streamId: residual
    steps: [empty, wrap-if-shattered]
    basis:
      principle: no-separate-collection
warnings: [not-packaging]
