name:
  it: Prodotti per la pulizia
  en: Household cleaner
synonyms:
  it: [detergente, detergente multiuso]
  en: [cleaning products, all-purpose cleaner]
keywords:
  it: [detersivo per pavimenti, lavapavimenti liquido, crema abrasiva, Cif, Lysoform, disinfettante per superfici, prodotti chimici domestici]
  en: [household chemicals, household hazardous waste, floor cleaner, bathroom cleaner, disinfectant, scouring cream, carpet cleaner, Lysol]
frequency: 2
cases:
  - when:
      it: Con prodotto dentro
      en: With product left
    qualifiers: [full]
    streamId: hazardous
    steps: [keep-closed, never-mix]
    basis:
      principle: household-chemicals
  - when:
      it: Flacone vuoto
      en: Empty bottle
    qualifiers: [empty]
    keywords:
      it: [flacone del detergente]
      en: [cleaning product bottle]
    streamId: plastic-metal
    steps: [only-if-empty]
    basis:
      source: perseidi-blog
