name:
  it: Plastica e metalli
  en: Plastic and metal
colourHex: '#F5C518'
destination:
  it: Contenitore giallo
  en: Yellow bin
finalStep:
  it: Butta con plastica e metalli, in un sacchetto trasparente.
  en: Put it with plastic and metal, in a see-through bag.
oldColourNote:
  it: 'I vecchi contenitori di plastica e metalli sono blu: leggi la scritta.'
  en: Old plastic and metal bins are blue, so read the label.
accepts:
  - it: Bottiglie, flaconi, vaschette e sacchetti vuoti
    en: Empty bottles, tubs, trays and bags
  - it: Lattine, scatolette, tappi e fogli di alluminio
    en: Cans, tins, caps and foil
  - it: Piatti e bicchieri di plastica monouso
    en: Disposable plastic plates and cups
rejects:
  - it: Giocattoli e altri oggetti che non sono imballaggi
    en: Toys and other things that are not packaging
  - it: Posate di plastica
    en: Plastic cutlery
  - it: Contenitori con residui di vernice, solvente o gas
    en: Containers with paint, solvent or gas left in them
sources:
  - august-notice-2025
  - bin-colours-2023
  - ama-door-to-door
  - ama-packaging
  - new-year-tips-2018
  - corepla-2019
