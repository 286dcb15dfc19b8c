name:
  it: Pila da 9 volt
  en: 9-volt battery
synonyms:
  it: [pila 9V, pila rettangolare]
  en: [9V battery, PP3 battery]
keywords:
  it: [pila piatta, pila quadrata]
  en: [smoke alarm battery, lantern battery]
frequency: 2
cases:
  - streamId: batteries
    steps: [tape-terminals]
    basis:
      source: ama-summary-2018
warnings:
  - it: I due poli vicini possono fare corto circuito contro il metallo.
    en: Its two terminals can short-circuit against metal.
