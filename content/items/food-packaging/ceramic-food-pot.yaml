name:
  it: Coccetto del dessert
  en: Ceramic dessert pot
synonyms:
  it: [vasetto di ceramica per alimenti]
  en: [stoneware food jar]
keywords:
  it: [ciotolina di coccio del gelato]
  en: [ceramic mustard pot]
frequency: 1
cases:
  - streamId: residual
    steps: [wrap-if-shattered]
    basis:
      principle: other-glass-ceramics
warnings: [not-glass]
