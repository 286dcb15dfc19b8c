name:
  it: Bombola del gas
  en: Gas cylinder
synonyms:
  it: [bombola, bombola di GPL]
  en: [gas bottle, propane tank, LPG cylinder]
keywords:
  it: [GPL, propano, butano, bombola del barbecue]
  en: [LPG, propane, butane, barbecue tank]
frequency: 1
cases:
  - streamId: back-to-seller
    steps:
      - it: Chiudi la valvola e tienila in piedi.
        en: Close the valve and keep it upright.
      - it: Il rivenditore deve ritirarla, piena o vuota.
        en: The dealer must take it back, full or empty.
    basis:
      source: gas-cylinders-2025
warnings:
  - it: "Mai nei cassonetti né al centro di raccolta: può esplodere anche se sembra vuota."
    en: "Never in a bin or at a collection centre: it can explode even when it seems empty."
