name:
  it: Busta forata per documenti
  en: Plastic sleeve
synonyms:
  it: [busta per raccoglitore, portalistini]
  en: [sheet protector, punched pocket]
keywords:
  it: [copertina del quaderno, foderina, lucidi, acetato, dorsetto, spirale per rilegatura]
  en: [book cover, transparency, acetate, binding comb, report cover]
frequency: 2
cases:
  - streamId: residual
    steps: [object-not-packaging]
    basis:
      principle: plastic-object
