name:
  it: Pesticida
  en: Pesticide
synonyms:
  it: [antiparassitario, fitofarmaco, anticrittogamico]
  en: [fungicide, garden chemicals]
keywords:
  it: [fungicida, verderame, lumachicida, acaricida, zolfo, poltiglia bordolese, fitosanitari]
  en: [slug pellets, aphid spray, copper sulphate, snail bait]
frequency: 1
cases:
  - when:
      it: Con prodotto dentro
      en: With product left
    qualifiers: [full]
    streamId: hazardous
    steps: [keep-closed, keep-label, never-mix]
    basis:
      principle: household-chemicals
  - when:
      it: Contenitore vuoto
      en: Empty container
    qualifiers: [empty]
    streamId: plastic-metal
    steps: [only-if-empty, hazard-symbol-doubt]
    basis:
      principle: plastic-packaging
warnings: [away-from-children-pets, never-drain]
