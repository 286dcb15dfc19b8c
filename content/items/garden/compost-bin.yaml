name:
  it: Compostiera
  en: Composter
synonyms:
  it: [composter]
  en: [garden compost bin]
keywords:
  it: [lombricaio]
  en: [wormery, compost tumbler]
frequency: 1
cases:
  - streamId: bulky
    steps: [empty, take-apart]
    basis:
      principle: hard-plastic-object
