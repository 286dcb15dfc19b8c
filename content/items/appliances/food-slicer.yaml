name:
  it: Affettatrice
  en: Food slicer
synonyms:
  it: []
  en: [meat slicer]
keywords:
  it: [coltello elettrico, affettasalumi]
  en: [electric knife, electric carving knife, deli slicer]
frequency: 1
cases:
  - streamId: electricals
    steps: [wrap-sharp, unplug-wind-cable]
    basis:
      source: weekend-february-2026
