name:
  it: Lettore DVD
  en: DVD player
synonyms:
  it: [lettore Blu-ray]
  en: [Blu-ray player]
keywords:
  it: [masterizzatore, videolettore]
  en: [DVD burner]
frequency: 1
cases:
  - streamId: electricals
    steps: [remove-discs, unplug-wind-cable]
    basis:
      principle: electrical
