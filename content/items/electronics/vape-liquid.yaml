name:
  it: Liquido per sigaretta elettronica
  en: Vape liquid
synonyms:
  it: [liquido da svapo]
  en: [e-liquid, vape juice]
keywords:
  it: [nicotina liquida]
  en: [liquid nicotine]
frequency: 2
cases:
  - when:
      it: Con liquido rimasto
      en: With liquid left
    qualifiers: [full]
    streamId: hazardous
    steps: [keep-closed, never-drain]
    basis:
      principle: household-chemicals
  - when:
      it: Flacone di plastica vuoto
      en: Empty plastic bottle
    qualifiers: [empty]
    streamId: plastic-metal
    steps:
      - it: Controlla che non resti liquido.
        en: Check that no liquid is left.
    basis:
      principle: plastic-packaging
warnings:
  - it: "La nicotina è tossica: tieni lontano da bambini e animali."
    en: "Nicotine is toxic: keep it away from children and pets."
