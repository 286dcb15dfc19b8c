name:
  it: Scheda elettronica
  en: Circuit board
synonyms:
  it: [scheda madre, componenti del computer]
  en: [motherboard, computer parts]
keywords:
  it: [circuito stampato, scheda video, RAM, processore, microchip, ventola del PC, condensatore, Arduino]
  en: [graphics card, RAM, CPU, processor, microchip, capacitor, Raspberry Pi]
frequency: 1
cases:
  - streamId: electricals
    steps: [remove-batteries, small-device-take-back]
    basis:
      principle: electrical
parts: [batteries]
