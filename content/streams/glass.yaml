name:
  it: Vetro
  en: Glass
colourHex: '#1E7A45'
destination:
  it: Campana verde
  en: Green street bell
finalStep:
  it: Butta nella campana del vetro, senza sacchetto.
  en: Put it in the glass bell, without a bag.
accepts:
  - it: Bottiglie di vetro
    en: Glass bottles
  - it: Vasetti e barattoli di vetro
    en: Glass jars
rejects:
  - it: Bicchieri, cristallo e pirex
    en: Drinking glasses, crystal and Pyrex
  - it: Ceramica e porcellana
    en: Ceramics and porcelain
  - it: Specchi, lastre e lampadine
    en: Mirrors, sheet glass and light bulbs
  - it: Lattine e tappi
    en: Cans and caps
sources:
  - august-notice-2025
  - glass-campaign-2023
  - ama-glass
  - coreve
