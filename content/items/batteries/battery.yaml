name:
  it: Pila
  en: Battery
synonyms:
  it: [batteria, pila stilo, ministilo]
  en: [AA battery, AAA battery, alkaline battery]
keywords:
  it: [pila alcalina, pile scariche, Duracell, Energizer, mezza torcia, stilo, pila AA, pila AAA, pila zinco-carbone, pile del telecomando, batterie esauste]
  en: [dead batteries, Duracell, Energizer, household battery, single-use battery, dry cell, C battery, D battery, zinc-carbon battery]
frequency: 3
cases:
  - streamId: batteries
    steps:
      - it: Toglila dall'apparecchio e tienila asciutta.
        en: Take it out of the device and keep it dry.
      - it: Se perde liquido, chiudila in un sacchetto senza toccarla a mani nude.
        en: If it leaks, bag it without touching it with bare hands.
    basis:
      source: ama-summary-2018
warnings:
  - it: Mai nell'indifferenziato.
    en: Never in residual waste.
