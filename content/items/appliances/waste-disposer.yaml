name:
  it: Tritarifiuti
  en: Waste disposal unit
synonyms:
  it: [dissipatore alimentare]
  en: [garbage disposal]
keywords:
  it: [compostiera elettrica]
  en: [garburator, trash compactor, electric composter]
frequency: 1
cases:
  - streamId: electricals
    steps: [mains-off, keep-device-whole]
    basis:
      principle: electrical
