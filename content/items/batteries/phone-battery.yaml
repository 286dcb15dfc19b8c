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
  - streamId: batteries
    steps:
      - tape-terminals
      - it: Se è incollata, lasciala dentro e consegna il telefono tra i rifiuti elettrici.
        en: If it is glued in, leave it and hand in the phone as electrical waste.
    basis:
      source: cdcnpa
warnings: [lithium-fire]
