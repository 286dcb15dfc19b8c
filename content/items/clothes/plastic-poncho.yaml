name:
  it: Poncho di plastica
  en: Plastic poncho
synonyms:
  it: [impermeabile usa e getta, mantellina monouso]
  en: [disposable raincoat]
frequency: 1
cases:
  - streamId: residual
    steps: [drain]
    basis:
      principle: plastic-object
warnings: [not-packaging]
