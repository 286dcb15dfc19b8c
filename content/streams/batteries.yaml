name:
  it: Pile e batterie
  en: Batteries
colourHex: '#C2410C'
destination:
  it: Contenitore per pile o centro di raccolta
  en: Battery container or collection centre
finalStep:
  it: Porta a un contenitore per pile, a un negozio che le vende o a un centro di raccolta.
  en: Take it to a battery container, a shop that sells batteries or a collection centre.
alternatives:
  it: Chi vende pile le ritira gratis, senza acquisto. Ci sono contenitori anche in sedi dei municipi, scuole e uffici AMA.
  en: Shops that sell batteries take them back free, with no purchase. There are also containers at municipio offices, schools and AMA offices.
accepts:
  - it: Pile stilo, ministilo e a bottone
    en: AA, AAA and button cells
  - it: Batterie di telefoni, portatili e utensili
    en: Phone, laptop and tool batteries
rejects:
  - it: "Batterie dell'auto: al centro di raccolta o in officina"
    en: 'Car batteries: they go to a centre or the garage'
  - it: Apparecchi con la batteria incorporata
    en: Devices with a built-in battery
sources:
  - ama-summary-2018
  - cdcnpa
  - centres-accept-2022
