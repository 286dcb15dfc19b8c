name:
  it: Batteria del cellulare
  en: Phone battery
synonyms:
  it: [batteria dello smartphone, batteria del telefono]
  en: [mobile phone battery, cell phone battery]
keywords:
  it: [batteria del telefonino, batteria del tablet]
  en: [tablet battery]
frequency: 1
cases:
  - when:
      it: Integra
      en: Undamaged
    qualifiers: [intact]
    streamId: batteries
    steps:
      - tape-terminals
      - it: Se è incollata, lasciala dentro e consegna il telefono tra i rifiuti elettrici.
        en: If it is glued in, leave it and hand in the phone as electrical waste.
    basis:
      source: cdcnpa
  - when:
      it: Gonfia o danneggiata
      en: Swollen or damaged
    qualifiers: [broken]
    keywords:
      it: [batteria del cellulare gonfia, batteria del telefono gonfia]
      en: [swollen phone battery]
    streamId: ask-ama
    steps: [do-not-charge, battery-emergency]
    basis:
      principle: no-known-route
warnings: [lithium-fire]
