name:
  it: Carta e cartone
  en: Paper and card
colourHex: '#1B5FB4'
destination:
  it: Contenitore blu
  en: Blue bin
finalStep:
  it: Butta nel contenitore della carta, senza sacchetto di plastica.
  en: Put it in the paper bin, never in a plastic bag.
oldColourNote:
  it: 'I vecchi contenitori della carta sono bianchi. Quelli blu vecchi sono per la plastica: leggi la scritta.'
  en: Old paper bins are white. Old blue ones are for plastic, so read the label.
accepts:
  - it: Giornali, riviste, libri e quaderni
    en: Newspapers, magazines, books and notebooks
  - it: Scatole e scatoloni appiattiti
    en: Flattened boxes
  - it: Cartoni per bevande (Tetra Pak) sciacquati
    en: Rinsed drink cartons (Tetra Pak)
rejects:
  - it: Scontrini e carta oleata
    en: Receipts and greaseproof paper
  - it: Carta sporca di cibo e fazzoletti usati
    en: Food-soiled paper and used tissues
  - it: Sacchetti di plastica
    en: Plastic bags
sources:
  - august-notice-2025
  - bin-colours-2023
  - ama-door-to-door
  - paper-campaign-2024
  - comieco-2018
  - tetra-pak-2020
