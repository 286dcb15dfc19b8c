name:
  it: Pentola di coccio
  en: Clay cooking pot
synonyms:
  it: [tegame di terracotta, pignatta]
  en: [earthenware casserole, tagine]
keywords:
  it: [tajine]
  en: []
frequency: 1
cases:
  - streamId: residual
    steps: [wrap-if-shattered, many-pieces-to-centre]
    basis:
      principle: other-glass-ceramics
warnings: [not-glass]
