name:
  it: Friggitrice
  en: Deep fryer
synonyms:
  it: [friggitrice ad aria]
  en: [air fryer, deep fat fryer]
keywords:
  it: [air fryer]
  en: [fryer, chip fryer]
frequency: 1
cases:
  - streamId: electricals
    steps:
      - it: Svuota l'olio, quando è freddo.
        en: Pour out the oil once it is cold.
      - appliance-take-back
    basis:
      source: weekend-february-2026
parts:
  - name:
      it: Olio di frittura
      en: Frying oil
    streamId: oil
    basis:
      source: cooking-oil-2021
