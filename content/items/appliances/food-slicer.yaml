name:
  it: Affettatrice
  en: Food slicer
synonyms:
  it: []
  en: [meat slicer]
keywords:
  it: [coltello elettrico, affettasalumi, affettaverdure elettrico, pelapatate elettrico]
  en: [electric knife, electric carving knife, deli slicer, electric vegetable slicer, electric peeler]
frequency: 1
cases:
  - streamId: electricals
    steps: [wrap-sharp, unplug-wind-cable]
    basis:
      source: weekend-february-2026
