name:
  it: Binocolo
  en: Binoculars
synonyms:
  it: [cannocchiale, telescopio]
  en: [telescope, spotting scope]
keywords:
  it: [microscopio]
  en: [microscope]
frequency: 1
cases:
  - when:
      it: Sta in un sacchetto
      en: Fits in a bin bag
    qualifiers: [small]
    streamId: residual
    steps: [check-no-battery, donate]
    basis:
      principle: no-separate-collection
  - when:
      it: Non sta in un sacchetto
      en: Too big for a bag
    qualifiers: [large]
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
