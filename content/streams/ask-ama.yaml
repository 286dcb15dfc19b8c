name:
  it: Chiedi ad AMA
  en: Ask AMA
colourHex: '#CDB8E8'
destination:
  it: Numero verde 800 867 035
  en: Freephone 800 867 035
finalStep:
  it: Chiama AMA al numero 800 867 035 e chiedi come fare. Non usare i cassonetti.
  en: Call AMA on 800 867 035 and ask what to do. Do not use the bins.
accepts:
  - it: Amianto (Eternit)
    en: Asbestos (Eternit)
  - it: Estintori e cartucce di gas
    en: Fire extinguishers and gas cartridges
  - it: Siringhe abbandonate in strada
    en: Syringes left in the street
rejects:
  - it: 'Le emergenze: chiama il 112'
    en: 'Emergencies: call 112'
sources:
  - freephone-2021
  - ama-summary-2018
  - ministry-gas
  - street-syringes-2021
