name:
  it: Indifferenziato
  en: Residual waste
colourHex: '#5F6368'
destination:
  it: Contenitore grigio
  en: Grey bin
finalStep:
  it: Butta nell'indifferenziato, in un sacchetto trasparente.
  en: Put it in the residual bin, in a see-through bag.
oldColourNote:
  it: "Alcuni vecchi contenitori dell'indifferenziato sono verdi: leggi la scritta."
  en: Some old residual bins are green, so read the label.
accepts:
  - it: Pannolini e assorbenti
    en: Nappies and sanitary pads
  - it: Piccoli oggetti che non sono imballaggi
    en: Small things that are not packaging
  - it: Scontrini, mozziconi e pochi cocci
    en: Receipts, cigarette ends and a little broken crockery
rejects:
  - it: Pile e apparecchi elettrici
    en: Batteries and electricals
  - it: Farmaci, vernici e solventi
    en: Medicines, paint and solvents
  - it: Tutto ciò che si può differenziare
    en: Anything that has its own collection
sources:
  - august-notice-2025
  - new-year-tips-2018
  - ama-door-to-door
  - corepla-2019
  - coreve
