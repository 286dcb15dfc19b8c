name:
  it: Pila
  en: Battery
synonyms:
  it: [batteria, pila stilo, ministilo, pila alcalina]
  en: [AA battery, AAA battery, alkaline battery]
keywords:
  it: [pile scariche, Duracell, mezza torcia]
  en: [dead batteries, Duracell]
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
