name:
  it: Busta del sottovuoto
  en: Vacuum pack
synonyms:
  it: [confezione sottovuoto]
  en: [vacuum seal bag]
keywords:
  it: [busta del salmone, confezione dei würstel, busta del prosciutto]
  en: [bacon packaging, meat wrapper, hot dog package]
frequency: 3
cases:
  - streamId: plastic-metal
    steps: [remove-food]
    basis:
      source: ama-packaging
