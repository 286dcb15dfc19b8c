name:
  it: Videoregistratore
  en: Video recorder
synonyms:
  it: [lettore VHS]
  en: [VCR, VHS player]
frequency: 1
cases:
  - streamId: electricals
    steps: [remove-discs, unplug-wind-cable]
    basis:
      principle: electrical
