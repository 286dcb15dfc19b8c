name:
  it: Tappetino dell'auto
  en: Car mat
synonyms:
  it: [coprisedile, telo copriauto]
  en: [car seat cover, car cover]
keywords:
  it: [coprivolante, parasole per auto, coprimoto, coprigambe]
  en: [car floor mat, steering wheel cover, windscreen sunshade]
frequency: 1
cases:
  - when:
      it: Sta in un sacchetto
      en: Fits in a bin bag
    qualifiers: [small]
    streamId: residual
    steps: [roll-and-tie]
    basis:
      principle: no-separate-collection
  - when:
      it: Non sta in un sacchetto
      en: Too big for a bag
    qualifiers: [large]
    streamId: bulky
    steps: [roll-and-tie]
    basis:
      principle: bulky-object
