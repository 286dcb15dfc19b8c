name:
  it: Struccante
  en: Make-up remover
synonyms:
  it: [latte detergente, acqua micellare]
  en: [facial cleanser, micellar water]
keywords:
  it: [tonico viso, detergente viso]
  en: [face wash, skin toner]
frequency: 2
cases:
  - streamId: plastic-metal
    steps: [empty-rinse]
    basis:
      principle: plastic-packaging
warnings: [leftover-is-residual]
