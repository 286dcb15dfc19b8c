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
  - streamId: residual
    steps: [roll-and-tie]
    basis:
      principle: no-separate-collection
warnings: [bulky-if-oversized]
