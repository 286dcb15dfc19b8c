name:
  it: Cenere
  en: Ash
synonyms:
  it: [cenere del camino, cenere di legna]
  en: [fireplace ash, wood ash]
keywords:
  it: [cenere di pellet, cenere della stufa, fuliggine, brace spenta, cenere del caminetto]
  en: [soot, cinders, embers]
frequency: 2
cases:
  - streamId: residual
    steps:
      - cool
      - it: Chiudila in un sacchetto.
        en: Seal it in a bag.
    basis:
      principle: no-separate-collection
warnings:
  - it: La brace può restare accesa per giorni e incendiare il cassonetto.
    en: Embers can stay alight for days and set a bin on fire.
  - it: Non abbiamo trovato una regola AMA che la ammetta nell'organico.
    en: We found no AMA rule that allows it in organic waste.
