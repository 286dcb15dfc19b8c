name:
  it: Incarto della merendina
  en: Snack wrapper
synonyms:
  it: [involucro della merendina, bustina dei cracker]
  en: [wrapper, granola bar wrapper]
keywords:
  it: [incarto, carta della merendina, incarto della barretta, incarto del gelato, confezione dei grissini, incarto delle fette biscottate]
  en: [food wrapper, cracker sleeve, ice cream wrapper, energy bar wrapper]
frequency: 3
cases:
  - streamId: plastic-metal
    steps: [shake-out-crumbs]
    basis:
      principle: plastic-packaging
