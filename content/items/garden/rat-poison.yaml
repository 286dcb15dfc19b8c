name:
  it: Topicida
  en: Rat poison
synonyms:
  it: [veleno per topi, ratticida]
  en: [mouse poison, rodenticide]
keywords:
  it: [esca per topi, veleno]
  en: [rodent bait, poison]
frequency: 1
cases:
  - streamId: hazardous
    steps:
      - keep-closed
      - it: Raccogli le esche con i guanti e chiudile in un barattolo.
        en: Pick up bait with gloves and seal it in a jar.
    basis:
      principle: household-chemicals
warnings: [away-from-children-pets]
