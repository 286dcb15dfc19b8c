name:
  it: Dispositivo elettronico
  en: Electronic device
synonyms:
  it: [apparecchio elettronico, elettronica]
  en: [electronics, e-waste]
keywords:
  it: [rifiuti elettronici, gadget elettronico, hardware, apparecchiature informatiche]
  en: [gadget, electronic waste, computer accessories, peripherals]
frequency: 2
cases:
  - streamId: electricals
    steps: [remove-batteries, erase-data, small-device-take-back]
    basis:
      principle: electrical
parts: [batteries]
