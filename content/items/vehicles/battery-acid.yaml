name:
  it: Acido della batteria
  en: Battery acid
synonyms:
  it: [elettrolita]
  en: [battery electrolyte]
frequency: 1
cases:
  - streamId: hazardous
    steps: [keep-closed, never-mix, carry-upright]
    basis:
      principle: paint-solvents
warnings: [corrosive-product, never-drain]
