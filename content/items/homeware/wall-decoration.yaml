name:
  it: Decorazione da parete
  en: Wall decoration
synonyms:
  it: [acchiappasogni, scacciapensieri]
  en: [wall hanging, wind chime]
keywords:
  it: [crocifisso, targa decorativa, vetrofania]
  en: [dreamcatcher, crucifix, wall plaque, window cling]
frequency: 1
cases:
  - when:
      it: Piccola
      en: Small
    qualifiers: [small, plastic]
    streamId: residual
    steps: [remove-nails-screws, donate]
    basis:
      principle: no-separate-collection
  - when:
      it: Grande, in legno o metallo
      en: Large, wood or metal
    qualifiers: [large, wood, metal]
    streamId: bulky
    steps: [remove-nails-screws, donate]
    basis:
      principle: wood-metal-object
  - when:
      it: Con luci o pile
      en: With lights or batteries
    qualifiers: [electric]
    keywords:
      it: [decorazione luminosa da parete]
      en: [light-up wall sign]
    streamId: electricals
    steps: [remove-batteries, small-device-take-back]
    basis:
      principle: electrical
