name:
  it: Elettrici (RAEE)
  en: Electricals
colourHex: '#3B4A8C'
destination:
  it: Centro di raccolta o negozio
  en: Collection centre or shop
finalStep:
  it: 'Porta a un centro di raccolta AMA: è gratis. Mai nei cassonetti.'
  en: Take it to an AMA collection centre, free of charge. Never put it in a bin.
alternatives:
  it: Il venditore ritira il vecchio se compri il nuovo. I negozi di elettronica oltre i 400 m² ritirano gratis gli apparecchi sotto i 25 cm, senza acquisto.
  en: The seller takes the old one when you buy a new one. Electronics shops over 400 m² take devices under 25 cm free, with no purchase.
accepts:
  - it: Tutto ciò che va a corrente o a batteria
    en: Anything that runs on mains or batteries
  - it: Lampadine LED, a basso consumo e neon
    en: LED and low-energy bulbs, and fluorescent tubes
rejects:
  - it: Lampadine a incandescenza e alogene
    en: Incandescent and halogen bulbs
  - it: Pile sfuse
    en: Loose batteries
sources:
  - raccolta-raee
  - centres-accept-2022
  - ama-take-back-2016
  - small-electricals-2026
  - ecolamp-bulb-types
