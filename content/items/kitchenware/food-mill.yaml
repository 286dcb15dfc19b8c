name:
  it: Passaverdure
  en: Food mill
synonyms:
  it: [passatutto, passapomodoro a manovella]
  en: [mouli, tomato press]
keywords:
  it: [tritacarne a manovella]
  en: [hand mincer]
frequency: 1
cases:
  - when:
      it: Di metallo
      en: Metal
    qualifiers: [metal]
    streamId: bulky
    steps: [remove-food]
    basis:
      principle: wood-metal-object
  - when:
      it: Di plastica
      en: Plastic
    qualifiers: [plastic]
    streamId: residual
    steps: [remove-food]
    basis:
      principle: plastic-object
warnings: [not-packaging]
