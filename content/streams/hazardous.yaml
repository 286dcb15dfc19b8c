name:
  it: Pericolosi
  en: Hazardous waste
colourHex: '#F28C28'
destination:
  it: Centro di raccolta AMA
  en: AMA collection centre
finalStep:
  it: Porta a un centro di raccolta AMA. Chiedi prima al numero 800 867 035 se lo accetta.
  en: Take it to an AMA collection centre. Ask first on 800 867 035 whether it takes it.
alternatives:
  it: Chiedi ad AMA al numero 800 867 035. Le raccolte del fine settimana non ritirano vernici né batterie.
  en: Ask AMA on 800 867 035. Weekend collections take no paint or batteries.
accepts:
  - it: Contenitori con residui di vernici e solventi
    en: Containers with paint or solvent left in them
  - it: Batterie dell'auto
    en: Car batteries
  - it: Termometri a mercurio e toner
    en: Mercury thermometers and toner
rejects:
  - it: Amianto
    en: Asbestos
  - it: Bombole e cartucce di gas
    en: Gas cylinders and cartridges
sources:
  - centres-accept-2022
  - ama-summary-2018
  - centres-ecoo
  - weekend-march-2026
  - ministry-gas
  - freephone-2021
