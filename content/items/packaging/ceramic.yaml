name:
  it: Ceramica e porcellana
  en: Ceramics and porcelain
synonyms:
  it: [ceramica, porcellana, cocci]
  en: [ceramic, porcelain, pottery]
keywords:
  it: [terracotta, maiolica, gres, terraglia, umidificatore per termosifone]
  en: [china, earthenware, stoneware, terracotta, radiator humidifier]
frequency: 2
cases:
  - when:
      it: Pochi pezzi
      en: A few pieces
    qualifiers: [small]
    streamId: residual
    steps: [wrap-if-shattered]
    basis:
      source: coreve
  - when:
      it: In grande quantità
      en: A large amount
    qualifiers: [large]
    streamId: rubble
    steps: [box-crockery]
    basis:
      principle: other-glass-ceramics
warnings: [not-glass]
