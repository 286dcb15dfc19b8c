name:
  it: Bilancia
  en: Scales
synonyms:
  it: [bilancia pesapersone, bilancia da cucina]
  en: [bathroom scales, kitchen scales]
keywords:
  it: [pesapersone, bilancino, pesaneonati, pesavaligie]
  en: [weighing scales, luggage scale]
frequency: 1
cases:
  - when:
      it: Digitale o a pile
      en: Digital or battery powered
    qualifiers: [electric]
    streamId: electricals
    steps: [remove-batteries, small-device-take-back]
    basis:
      principle: electrical
  - when:
      it: Meccanica, in metallo
      en: Mechanical, made of metal
    qualifiers: [manual, metal]
    keywords:
      it: [stadera]
      en: [spring balance]
    streamId: bulky
    steps: [confirm-mechanical]
    basis:
      principle: wood-metal-object
  - when:
      it: Meccanica, in plastica
      en: Mechanical, made of plastic
    streamId: residual
    steps: [confirm-mechanical]
    basis:
      principle: plastic-object
parts: [batteries]
