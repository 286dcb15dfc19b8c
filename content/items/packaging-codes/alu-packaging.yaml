name:
  it: Alluminio ALU (41)
  en: ALU aluminium (41)
synonyms:
  it: [alluminio da imballaggio]
  en: [packaging aluminium]
frequency: 1
cases:
  - when:
      it: Imballaggio vuoto
      en: Empty packaging
    qualifiers: [empty]
    streamId: plastic-metal
    steps: [empty]
    basis:
      principle: aluminium-packaging
  - when:
      it: Con residui pericolosi
      en: With hazardous residue
    streamId: hazardous
    steps: [keep-closed]
    basis:
      principle: household-chemicals
