name:
  it: Sfalci e potature
  en: Garden waste
colourHex: '#9CCB4A'
destination:
  it: Raccolte AMA del sabato
  en: AMA’s Saturday collections
finalStep:
  it: Porta a una raccolta AMA del fine settimana, solo il sabato. Date e luoghi sono su amaroma.it.
  en: Take it to an AMA weekend collection, on Saturdays only. Dates and sites are on amaroma.it.
alternatives:
  it: Le raccolte AMA del fine settimana ritirano il verde il sabato, in luoghi sempre diversi. Date su amaroma.it o al numero 800 867 035.
  en: AMA’s weekend collections take garden waste on Saturdays, at sites that change. Get dates on amaroma.it or 800 867 035.
accepts:
  - it: Erba tagliata
    en: Grass cuttings
  - it: Rami e potature
    en: Branches and prunings
rejects:
  - it: Vasi, sassi e calcinacci
    en: Pots, stones and rubble
sources:
  - weekend-march-2026
  - centres-list-2025
