name:
  it: Bottiglia di plastica
  en: Plastic bottle
synonyms:
  it: [bottiglia dell'acqua, bottiglietta, bottiglia in PET]
  en: [water bottle, PET bottle]
keywords:
  it: [bottiglia di acqua minerale, bottiglia di Coca-Cola, bottiglia di bibita, bottiglia di aranciata]
  en: [soda bottle, pop bottle, soft drink bottle, juice bottle]
frequency: 3
cases:
  - streamId: plastic-metal
    steps: [empty-rinse-squash]
    basis:
      source: ama-packaging
