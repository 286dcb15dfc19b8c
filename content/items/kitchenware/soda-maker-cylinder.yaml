name:
  it: Cilindro del gasatore
  en: Soda maker cylinder
synonyms:
  it: [bombola di CO2 per acqua frizzante]
  en: [CO2 cylinder]
keywords:
  it: [ricarica SodaStream]
  en: [SodaStream canister]
frequency: 2
cases:
  - streamId: ask-ama
    steps:
      - it: Se è ricaricabile, ridallo al rivenditore.
        en: If refillable, give it back to the seller.
      - it: Se nessuno lo ritira, tienilo con la valvola chiusa.
        en: If nobody takes it back, keep the valve closed.
    basis:
      principle: no-known-route
warnings: [never-pierce]
