name:
  it: Foglio di alluminio
  en: Aluminium foil
synonyms:
  it: [carta stagnola, stagnola, carta di alluminio]
  en: [tin foil, foil, kitchen foil]
keywords:
  it: [carta argentata, alluminio per alimenti, pellicola di alluminio, Cuki, stagnola del cioccolato]
  en: [aluminum foil, tinfoil, silver foil, chocolate foil]
frequency: 3
cases:
  - streamId: plastic-metal
    steps:
      - remove-food
      - it: Appallottola insieme i pezzi piccoli.
        en: Scrunch small pieces into one ball.
    basis:
      source: ama-packaging
warnings: [not-paper]
