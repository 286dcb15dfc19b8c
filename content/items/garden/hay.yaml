name:
  it: Paglia
  en: Hay
synonyms:
  it: [fieno]
  en: [straw bale]
keywords:
  it: [balla di fieno]
  en: [hay bale]
frequency: 1
cases:
  - when:
      it: Pulita
      en: Clean
    qualifiers: [clean]
    streamId: garden
    steps: [remove-stones-plastic]
    basis:
      principle: garden-waste
  - when:
      it: Sporcata da animali
      en: Soiled by animals
    qualifiers: [dirty]
    streamId: residual
    steps: [bag-against-dust]
    basis:
      principle: no-separate-collection
