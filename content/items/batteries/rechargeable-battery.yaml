name:
  it: Pila ricaricabile
  en: Rechargeable battery
synonyms:
  it: [batteria ricaricabile, accumulatore]
  en: [NiMH battery, NiCd battery]
keywords:
  it: [NiMH, nichel-cadmio, batteria del cordless, Eneloop]
  en: [nickel-cadmium, nickel metal hydride, cordless phone battery]
frequency: 2
cases:
  - streamId: batteries
    steps: [tape-terminals]
    basis:
      source: ama-summary-2018
