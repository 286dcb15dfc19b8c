name:
  it: Stoviglie
  en: Crockery
synonyms:
  it: [vasellame, stoviglie di ceramica]
  en: [dishes, tableware]
keywords:
  it: []
  en: [dinnerware, dishware]
frequency: 1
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
      it: Un servizio intero
      en: A whole set
    qualifiers: [large]
    keywords:
      it: [servizio di piatti]
      en: [dinner service]
    streamId: rubble
    steps: [box-crockery]
    basis:
      principle: other-glass-ceramics
warnings: [not-glass]
