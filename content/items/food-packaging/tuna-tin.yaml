name:
  it: Scatoletta del tonno
  en: Tuna tin
synonyms:
  it: [lattina del tonno, scatola di sardine]
  en: [tuna can, sardine tin]
keywords:
  it: [scatoletta di sgombro, scatoletta di acciughe]
  en: [anchovy tin]
frequency: 3
cases:
  - streamId: plastic-metal
    steps: [collect-oil-apart, push-lid-inside]
    basis:
      source: ama-packaging
parts: [preserving-oil, food-card-sleeve]
