name:
  it: Treppiede
  en: Tripod
synonyms:
  it: [cavalletto fotografico]
  en: [monopod]
keywords:
  it: [asta per selfie]
  en: [selfie stick]
frequency: 1
cases:
  - when:
      it: Senza parti elettriche
      en: With no electrical parts
    qualifiers: [manual, metal]
    streamId: bulky
    steps: [fold-tie-shut]
    basis:
      principle: wood-metal-object
  - when:
      it: Con Bluetooth o motore
      en: With Bluetooth or a motor
    qualifiers: [electric]
    keywords:
      it: [gimbal]
      en: [gimbal]
    streamId: electricals
    steps: [remove-batteries]
    basis:
      principle: electrical
