name:
  it: Lenti a contatto
  en: Contact lenses
synonyms:
  it: [lentine, lenti giornaliere]
  en: [contacts, daily lenses]
keywords:
  it: [portalenti]
  en: [contact lens case]
frequency: 3
cases:
  - streamId: residual
    steps: [never-drain]
    basis:
      principle: plastic-object
parts:
  - name:
      it: Blister vuoto
      en: Empty blister
    streamId: plastic-metal
    basis:
      principle: plastic-packaging
  - card-box
