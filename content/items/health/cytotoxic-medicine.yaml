name:
  it: Farmaci chemioterapici
  en: Chemotherapy medicines
synonyms:
  it: [antitumorali, citotossici]
  en: [cytotoxic drugs, cancer medication]
frequency: 1
cases:
  - streamId: ask-ama
    steps:
      - keep-closed
      - it: Chiedi prima al reparto che li ha forniti se li ritira.
        en: First ask the clinic that supplied them whether it takes them back.
    basis:
      principle: no-known-route
warnings: [never-drain, away-from-children-pets]
