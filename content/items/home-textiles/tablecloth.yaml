name:
  it: Tovaglia
  en: Tablecloth
synonyms:
  it: [tovaglia di stoffa]
  en: [table linen, table cloth]
keywords:
  it: [tovaglioli di stoffa, centrino, runner]
  en: [cloth napkins, doily, table runner]
frequency: 1
cases:
  - when:
      it: Di stoffa, pulita
      en: Cloth, clean
    qualifiers: [fabric, clean]
    streamId: clothes
    steps: [clean-dry-bag]
    basis:
      principle: textiles
  - when:
      it: Cerata o di plastica
      en: Oilcloth or plastic
    qualifiers: [plastic, coated]
    keywords:
      it: [tela cerata, incerata, mollettone da tavolo]
      en: [oilcloth, table protector]
    streamId: residual
    steps: [roll-and-tie]
    basis:
      principle: plastic-object
warnings: [ruined-textile]
