name:
  it: Prodotto chimico
  en: Chemical
synonyms:
  it: [sostanze chimiche]
  en: [chemical product]
keywords:
  it: [prodotti tossici, prodotti infiammabili, prodotti corrosivi, contenitori T e F, liquidi infiammabili, rifiuti pericolosi]
  en: [toxic product, flammable liquid, corrosives, hazardous waste]
frequency: 1
cases:
  - when:
      it: Domestico, con etichetta
      en: Household, with a label
    streamId: hazardous
    steps: [keep-closed, keep-label, never-mix]
    basis:
      principle: household-chemicals
  - when:
      it: Sconosciuto o da laboratorio
      en: Unknown or from a laboratory
    keywords:
      it: [liquido sconosciuto, formaldeide, reagenti, reagenti chimici, radioattivo]
      en: [unknown liquid, lab chemicals, formaldehyde, reagents, chemical reagents, radioactive]
    streamId: ask-ama
    steps:
      - it: Non aprire, annusare né travasare.
        en: Do not open, smell or decant it.
    basis:
      principle: no-known-route
warnings: [never-drain]
