name:
  it: Irrigatore
  en: Sprinkler
synonyms:
  it: [lancia da giardino]
  en: [hose nozzle]
keywords:
  it: [gocciolatore, raccordo per tubo]
  en: [hose connector]
frequency: 1
cases:
  - when:
      it: Senza parti elettriche
      en: No electrical parts
    streamId: residual
    steps: [drain-water]
    basis:
      principle: plastic-object
  - when:
      it: A corrente o a batteria
      en: Mains or battery powered
    qualifiers: [electric]
    keywords:
      it: [centralina dell'irrigazione]
      en: [irrigation timer]
    streamId: electricals
    steps: [remove-batteries, small-device-take-back]
    basis:
      principle: electrical
