name:
  it: Elettrodomestico
  en: Appliance
synonyms:
  it: [RAEE, apparecchio elettrico]
  en: [WEEE, electrical appliance]
keywords:
  it: [rifiuti elettrici, apparecchiatura elettrica]
  en: [electricals, electrical waste, kitchen appliance]
frequency: 1
cases:
  - when:
      it: Piccolo, si porta a mano
      en: Small enough to carry
    qualifiers: [small]
    keywords:
      it: [piccoli elettrodomestici]
      en: [small appliance]
    streamId: electricals
    steps: [remove-batteries, small-device-take-back]
    basis:
      source: weekend-february-2026
  - when:
      it: Grande o pesante
      en: Large or heavy
    qualifiers: [large]
    keywords:
      it: [grandi elettrodomestici]
      en: [large appliance, white goods, major appliance]
    streamId: electricals
    steps: [tape-doors, appliance-take-back]
    homePickup: true
    basis:
      principle: electrical
parts: [batteries]
