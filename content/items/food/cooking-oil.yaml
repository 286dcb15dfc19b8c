name:
  it: Olio da cucina
  en: Cooking oil
synonyms:
  it: [olio di frittura, olio da cottura, olio vegetale esausto]
  en: [frying oil, used cooking oil, vegetable oil]
keywords:
  it: [olio, olio esausto, olio fritto, olio d'oliva, olio di semi, olio alimentare, olio scaduto, olio della friggitrice, olio per friggere]
  en: [oil, olive oil, sunflower oil, canola oil, fryer oil, rancid oil]
frequency: 3
cases:
  - streamId: oil
    steps:
      - bottle-cold-oil
      - it: Al punto di raccolta leggi se va versato o lasciato nella bottiglia chiusa.
        en: At the oil point, read whether to pour it out or leave the closed bottle.
    basis:
      source: cooking-oil-2021
warnings: [never-drain]
