name:
  it: Al rivenditore
  en: Back to the seller
colourHex: '#0F6B5C'
destination:
  it: Nel negozio che lo vende
  en: The shop that sells it
finalStep:
  it: Riconsegna a un rivenditore.
  en: Hand it back to a seller.
accepts:
  - it: Bombole di GPL, piene o vuote
    en: LPG cylinders, full or empty
  - it: Pneumatici, quando li sostituisci
    en: Tyres, when you replace them
rejects:
  - it: Amianto
    en: Asbestos
sources:
  - gas-cylinders-2025
  - tyres-2015
  - ecopneus
