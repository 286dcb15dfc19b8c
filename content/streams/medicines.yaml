name:
  it: Farmaci
  en: Medicines
colourHex: '#0E7490'
destination:
  it: Contenitore in farmacia
  en: Pharmacy container
finalStep:
  it: Porta al contenitore dei farmaci di una farmacia aderente.
  en: Take it to the medicines container of a participating pharmacy.
alternatives:
  it: Chiedi alla farmacia più vicina. Ci sono contenitori bianchi anche presso sedi ASL e AMA.
  en: Ask at the nearest pharmacy. There are also white containers at ASL and AMA offices.
accepts:
  - it: Farmaci scaduti o avanzati
    en: Expired or leftover medicines
rejects:
  - it: Scatole, foglietti e blister vuoti
    en: Boxes, leaflets and empty blister packs
  - it: Siringhe e aghi
    en: Syringes and needles
  - it: Termometri a mercurio
    en: Mercury thermometers
sources:
  - medicines-2025
  - ama-summary-2018
  - syringes-2025
