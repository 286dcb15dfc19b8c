name:
  it: Diserbante
  en: Weedkiller
synonyms:
  it: [erbicida]
  en: [herbicide]
keywords:
  it: [glifosato, Roundup, disseccante]
  en: [glyphosate, Roundup, moss killer]
frequency: 1
cases:
  - when:
      it: Con prodotto dentro
      en: With product left
    qualifiers: [full]
    streamId: hazardous
    steps: [keep-closed, keep-label, never-mix]
    basis:
      principle: household-chemicals
  - when:
      it: Contenitore vuoto
      en: Empty container
    qualifiers: [empty]
    streamId: plastic-metal
    steps: [only-if-empty, hazard-symbol-doubt]
    basis:
      principle: plastic-packaging
warnings: [away-from-children-pets, never-drain]
