name:
  it: Pila a bottone
  en: Button battery
synonyms:
  it: [pila dell'orologio, pila a moneta]
  en: [coin cell, watch battery]
keywords:
  it: [CR2032, LR44, pila a pasticca, pila dell'apparecchio acustico, pila all'ossido d'argento, pila al mercurio]
  en: [button cell, CR2032, hearing aid battery, silver oxide battery, zinc-air battery]
frequency: 2
cases:
  - streamId: batteries
    steps: [tape-terminals]
    basis:
      source: ama-summary-2018
warnings:
  - it: "Se ingerita può essere mortale: tienila lontana dai bambini."
    en: "It can kill if swallowed: keep it away from children."
