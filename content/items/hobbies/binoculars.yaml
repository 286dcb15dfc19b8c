name:
  it: Binocolo
  en: Binoculars
synonyms:
  it: [cannocchiale]
  en: [spotting scope]
keywords:
  it: [microscopio]
  en: [microscope]
frequency: 1
cases:
  - when:
      it: Entra in un sacco
      en: Fits in a bin bag
    qualifiers: [small]
    streamId: residual
    steps: [check-no-battery, donate]
    basis:
      principle: no-separate-collection
  - when:
      it: Non entra in un sacco
      en: Too big for a bin bag
    qualifiers: [large]
    keywords:
      it: [telescopio]
      en: [telescope]
    streamId: bulky
    steps: [check-no-battery, donate]
    basis:
      principle: bulky-object
  - when:
      it: A corrente o a batteria
      en: Mains or battery powered
    qualifiers: [electric]
    streamId: electricals
    steps: [remove-batteries]
    basis:
      principle: electrical
warnings: [not-glass]
