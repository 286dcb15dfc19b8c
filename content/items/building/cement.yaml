name:
  it: Cemento
  en: Cement
synonyms:
  it: [calcestruzzo, malta]
  en: [concrete, mortar]
keywords:
  it: [calce, colla per piastrelle, boiacca, pozzolana, fugante]
  en: [grout, tile adhesive, thinset, concrete mix, builders lime]
frequency: 1
cases:
  - streamId: rubble
    steps: [bag-against-dust, sturdy-sacks]
    basis:
      principle: rubble
warnings: [never-drain]
